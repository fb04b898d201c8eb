import { NEARBY_KM, WIDE_KM } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../utils/format';
import { Chip, Row } from '../ui';

export function RadiusChips({
  value,
  onChange,
}: {
  value: number;
  onChange: (km: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('discover.filters.distance')}>
      {[NEARBY_KM, WIDE_KM].map((km) => (
        <Chip
          key={km}
          title={formatDistance(km)}
          selected={km === value}
          onPress={() => onChange(km)}
        />
      ))}
    </Row>
  );
}
