import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { itemsOf } from '../../services/api';
import { useListVenueEventsInfiniteQuery } from '../../services/api/events';
import { Button, Card, SectionHeader, Stack, Text } from '../ui';
import { EventBadges } from './EventBadges';
import { EventLine } from './EventLine';
import { eventWhen, priceRange } from './eventText';

/** Few, so that the menu below stays within reach. */
const AT_A_TIME = 2;

/** A section of the venue's page. It takes no room until there is an event to show. */
export function VenueEvents({ venueId }: { venueId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = useListVenueEventsInfiniteQuery({ id: venueId, limit: AT_A_TIME });
  const events = itemsOf(query.currentData);
  if (events.length === 0) return null;

  return (
    <Stack>
      <SectionHeader title={t('events.atVenue')} />
      {events.map((event) => (
        <Card
          key={event.id}
          padding="sm"
          label={[event.name, eventWhen(event, now), priceRange(event)].join(', ')}
          onPress={() => navigation.navigate('Event', { id: event.id })}
        >
          <EventLine event={event} overline={eventWhen(event, now)}>
            <Text variant="caption" tone="secondary">
              {priceRange(event)}
            </Text>
            <EventBadges event={event} now={now} size="sm" />
          </EventLine>
        </Card>
      ))}
      {query.hasNextPage && (
        <Button
          variant="ghost"
          size="sm"
          title={t('events.showMore')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Stack>
  );
}
