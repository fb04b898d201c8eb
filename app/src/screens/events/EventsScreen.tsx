import { WIDE_KM, type EventSummary } from '@partiu/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EventCard } from '../../components/events/EventCard';
import { dayHeading } from '../../components/events/eventText';
import { NoOrigin } from '../../components/location/NoOrigin';
import { OriginSelector } from '../../components/location/OriginSelector';
import { RadiusChips } from '../../components/location/RadiusChips';
import { usePagedList } from '../../components/query';
import {
  EmptyState,
  List,
  Row,
  Screen,
  SectionHeader,
  SkeletonList,
  Stack,
  useListPadding,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useOrigin } from '../../hooks/useOrigin';
import { openTab } from '../../navigation/actions';
import { useSearchEventsInfiniteQuery } from '../../services/api/events';
import { formatDistance } from '../../utils/format';
import { layout, space } from '../../utils/theme';

export function EventsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const padding = useListPadding();
  const { origin, locating, radius, setRadius } = useOrigin();
  const query = useSearchEventsInfiniteQuery(
    origin ? { lat: origin.lat, lng: origin.lng, radius } : skipToken,
  );

  const wayOn =
    radius < WIDE_KM
      ? { title: t('events.empty.widen', { km: WIDE_KM }), onPress: () => setRadius(WIDE_KM) }
      : { title: t('events.empty.explore'), onPress: () => openTab('Discover') };
  const list = usePagedList<EventSummary & { distanceKm: number }>({
    query,
    skeleton: <SkeletonList shape="card" />,
    empty: (
      <EmptyState
        icon="musical-notes"
        title={t('events.empty.title')}
        message={t('events.empty.message')}
        action={wayOn}
      />
    ),
  });

  return (
    <Screen large background="wash" title={t('events.title')}>
      <Row justify="space-between" style={styles.area}>
        <OriginSelector />
        <RadiusChips value={radius} onChange={setRadius} />
      </Row>
      <List
        // Another place or radius starts again from tonight.
        key={[origin?.source, origin?.label, radius].join()}
        {...list}
        contentContainerStyle={padding}
        ListEmptyComponent={origin || locating ? list.ListEmptyComponent : <NoOrigin />}
        renderItem={({ item, index }) => (
          <Stack>
            {item.date !== list.data[index - 1]?.date && (
              <SectionHeader title={dayHeading(item, now)} />
            )}
            <EventCard
              event={item}
              distance={formatDistance(item.distanceKm, origin?.approximate)}
              now={now}
            />
          </Stack>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { paddingHorizontal: layout.gutter, paddingBottom: space.xxs },
});
