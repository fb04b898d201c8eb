import { eventPhase, type EventSummary } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCountdown, formatDate, formatNumber } from '../../utils/format';
import { Notice, Panel, PanelRow, Stack, Text } from '../ui';
import { EventStatusBadge } from './EventBadges';
import { counted, eventTime, eventWhen, sentenceCase } from './eventText';

interface Props {
  event: EventSummary;
  now: Date;
  cancelReason?: string | null;
}

/** The part of an event's page that its card already knows. */
export function EventHeading({ event, now, cancelReason }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = eventPhase(event, now);
  const countdown = phase === 'upcoming' && formatCountdown(event.startsAt, now);

  return (
    <>
      <Stack gap="xs">
        {phase !== 'upcoming' ? (
          <EventStatusBadge status={phase} />
        ) : (
          <Text variant="overline" tone="link">
            {eventWhen(event, now)}
          </Text>
        )}
        <Text heading variant={event.name.length > 36 ? 'title' : 'largeTitle'}>
          {event.name}
        </Text>
      </Stack>
      {!!cancelReason && (
        <Notice tone="danger" title={t('events.page.cancelled')} message={cancelReason} />
      )}
      <Panel>
        <PanelRow
          icon="calendar"
          title={sentenceCase(formatDate(event.date, 'long'))}
          subtitle={[eventTime(event), countdown].filter(Boolean).join(' · ')}
        />
        <PanelRow
          icon="people"
          title={t('events.confirmed', counted(event.confirmedCount))}
          subtitle={
            event.capacity
              ? t('events.page.capacity', { capacity: formatNumber(event.capacity) })
              : undefined
          }
        />
        <PanelRow
          icon="storefront"
          title={event.venueName}
          subtitle={t('events.page.venue')}
          onPress={() => navigation.navigate('Venue', { id: event.venueId })}
        />
      </Panel>
    </>
  );
}
