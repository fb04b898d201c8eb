import type { ReservationStatus } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../utils/theme';
import { Badge, type IconName } from '../ui';

const looks: Record<ReservationStatus | 'unknown', { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'danger', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'remove-circle' },
  expired: { tone: 'neutral', icon: 'hourglass' },
  unknown: { tone: 'neutral', icon: 'information-circle' },
};

export function StatusBadge({ status, size }: { status: ReservationStatus; size?: 'sm' | 'md' }) {
  const { t } = useTranslation();
  // A newer server may know more statuses than this build does.
  const known = status in looks ? status : 'unknown';
  return <Badge title={t(`reservations.status.${known}`)} size={size} {...looks[known]} />;
}
