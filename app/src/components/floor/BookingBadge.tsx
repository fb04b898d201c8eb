import type { Booking } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../reservations/StatusBadge';
import { Badge } from '../ui';

/** Nothing for an approved table that is still expected, which is most of the book. */
export function BookingBadge({ booking: { status, attendance } }: { booking: Booking }) {
  const { t } = useTranslation();
  if (attendance === 'arrived')
    return (
      <Badge size="sm" tone="success" icon="checkmark-done" title={t('floor.attendance.arrived')} />
    );
  if (attendance === 'no_show')
    return (
      <Badge size="sm" tone="danger" icon="close-circle" title={t('floor.attendance.no_show')} />
    );
  return status === 'approved' ? null : <StatusBadge size="sm" status={status} />;
}
