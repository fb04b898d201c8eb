import { eventPhase, type EventSummary } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../utils/format';
import { Stack, Text, Ticket } from '../ui';
import { EventStatusBadge } from './EventBadges';
import { EventLine } from './EventLine';
import { eventWhen } from './eventText';

/** A guest's place on a list. */
export function ListTicket({ event }: { event: EventSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const phase = eventPhase(event, now);
  const status = phase === 'upcoming' || phase === 'running' ? 'going' : phase;
  const countdown = formatCountdown(event.startsAt, now);
  const footers = {
    upcoming: { title: t('events.starts', { countdown }), icon: 'time-outline' },
    running: { title: t('events.status.running'), icon: 'radio' },
    over: null,
    cancelled: null,
  } as const;

  return (
    <Ticket
      label={[event.name, event.venueName, t(`events.status.${status}`)].join(', ')}
      onPress={() => navigation.navigate('Event', { id: event.id })}
      footer={footers[phase]}
      stub={
        <Stack gap="none">
          <Text variant="subheading">{eventWhen(event, now)}</Text>
          <Text variant="caption" tone="secondary">
            {event.venueName}
          </Text>
        </Stack>
      }
    >
      <EventLine event={event}>
        <EventStatusBadge status={status} />
      </EventLine>
    </Ticket>
  );
}
