import { isAfterMidnight, shiftDate } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/format';
import { Text } from '../ui';

interface Props {
  date: string;
  slot: string;
  align?: 'center';
}

/** Friday's 00:30 starts on Saturday. Draws nothing for a slot before midnight. */
export function AfterMidnightNote({ date, slot, align }: Props) {
  const { t } = useTranslation();
  if (!isAfterMidnight(slot)) return null;
  return (
    <Text variant="caption" tone="secondary" align={align}>
      {t('reservations.afterMidnight', { slot, day: formatDate(shiftDate(date, 1), 'long') })}
    </Text>
  );
}
