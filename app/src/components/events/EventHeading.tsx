import { eventPhase, type EventSummary } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCountdown, formatDate, formatNumber } from '../../utils/format';
import { Panel, PanelRow, Stack, Text } from '../ui';
import { StatusBadge } from './EventBadges';
import { counted, eventTime, eventWhen, sentenceCase } from './eventText';

/** The part of an event's page that its card already knows. */
export function EventHeading({ event, now }: { event: EventSummary; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = eventPhase(event, now);
  const countdown = phase === 'upcoming' && formatCountdown(event.startsAt, now);

  return (
    <>
      <Stack gap="xs">
        {phase === 'running' ? (
          <StatusBadge status="running" />
        ) : (
          <Text variant="overline" tone="link">
            {eventWhen(event, now)}
          </Text>
        )}
        <Text heading variant={event.name.length > 36 ? 'title' : 'largeTitle'}>
          {event.name}
        </Text>
      </Stack>
      <Panel>
        <PanelRow
          icon="calendar-outline"
          title={sentenceCase(formatDate(event.date, 'long'))}
          subtitle={[eventTime(event), countdown].filter(Boolean).join(' · ')}
        />
        <PanelRow
          icon="people-outline"
          title={t('events.confirmed', counted(event.confirmedCount))}
          subtitle={
            event.capacity
              ? t('events.page.capacity', { capacity: formatNumber(event.capacity) })
              : undefined
          }
        />
        <PanelRow
          icon="storefront-outline"
          title={event.venueName}
          subtitle={t('events.page.venue')}
          onPress={() => navigation.navigate('Venue', { id: event.venueId })}
        />
      </Panel>
    </>
  );
}
