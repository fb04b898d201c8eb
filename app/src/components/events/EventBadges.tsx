import { eventPhase, placesLeft, type EventSummary } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const looks = {
  going: { tone: 'success', icon: 'checkmark-circle' },
  full: { tone: 'warning', icon: 'people' },
  running: { tone: 'brand', icon: 'radio' },
  over: { tone: 'neutral', icon: 'moon' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
} as const;
type Status = keyof typeof looks;

export function statusesOf(event: EventSummary, now: Date): Status[] {
  const phase = eventPhase(event, now);
  if (phase === 'running' && event.going) return ['running', 'going'];
  if (phase !== 'upcoming') return [phase];
  if (event.going) return ['going'];
  return placesLeft(event) > 0 ? [] : ['full'];
}

export function EventStatusBadge({ status, size }: { status: Status; size?: 'sm' }) {
  const { t } = useTranslation();
  return <Badge title={t(`events.status.${status}`)} size={size} {...looks[status]} />;
}

export function EventBadges({ event, now, size }: { event: EventSummary; now: Date; size?: 'sm' }) {
  return statusesOf(event, now).map((status) => (
    <EventStatusBadge key={status} status={status} size={size} />
  ));
}
