import { WIDE_KM } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../utils/format';
import { Button } from '../ui';
import type { VenueSearch } from './useVenueSearch';

export function WidenButton({ search: { radius, setRadius } }: { search: VenueSearch }) {
  const { t } = useTranslation();
  if (radius >= WIDE_KM) return null;
  return (
    <Button
      variant="secondary"
      icon="expand"
      title={t('discover.widen', { distance: formatDistance(WIDE_KM) })}
      onPress={() => setRadius(WIDE_KM)}
    />
  );
}
