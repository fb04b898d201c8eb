import type { NearbyVenue } from '@partiu/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscoverBar } from '../../components/discover/DiscoverBar';
import { FreeSlots } from '../../components/discover/FreeSlots';
import { Greeting } from '../../components/discover/Greeting';
import { NoVenues } from '../../components/discover/NoVenues';
import { SearchControls } from '../../components/discover/SearchControls';
import { useVenueSearch } from '../../components/discover/useVenueSearch';
import { VenueCard } from '../../components/discover/VenueCard';
import { WidenButton } from '../../components/discover/WidenButton';
import { NoOrigin } from '../../components/location/NoOrigin';
import { usePagedList } from '../../components/query';
import {
  AnimatedList,
  Screen,
  SkeletonList,
  Stack,
  useListPadding,
  useScrollTracking,
} from '../../components/ui';
import { layout, space } from '../../utils/theme';

export function DiscoverScreen() {
  const search = useVenueSearch();
  const { origin, locating, query } = search;
  // While a new search loads, the slots on the cards belong to the one before.
  const table = query.currentData && search.filters.table;
  const padding = useListPadding();
  const { offset, onScroll } = useScrollTracking();
  const [measuredBar, setMeasuredBar] = useState(0);
  const barHeight = Math.max(measuredBar, useSafeAreaInsets().top + layout.topBar);
  const listRef = useRef<FlashListRef<NearbyVenue>>(null);
  useScrollToTop(listRef);

  const list = usePagedList<NearbyVenue>({
    query,
    keepPrevious: true,
    skeleton: <SkeletonList shape="card" />,
    empty: <NoVenues search={search} />,
  });
  const renderItem = useCallback<ListRenderItem<NearbyVenue>>(
    ({ item }) => (
      <VenueCard
        venue={item}
        origin={origin}
        footer={table && item.freeSlots && <FreeSlots venue={item} table={table} />}
      />
    ),
    [origin, table],
  );
  const lost = !origin && !locating;
  const end =
    list.data.length > 0 ? (
      <View style={styles.end}>
        <WidenButton search={search} />
      </View>
    ) : null;

  return (
    <Screen bare background="wash">
      <DiscoverBar offset={offset} onHeight={setMeasuredBar} />
      <AnimatedList
        {...list}
        ref={listRef}
        renderItem={renderItem}
        onScroll={onScroll}
        scrollEventThrottle={16}
        progressViewOffset={barHeight}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <Stack style={[styles.header, { paddingTop: barHeight }]}>
            <Greeting />
            {!lost && <SearchControls search={search} />}
          </Stack>
        }
        ListEmptyComponent={lost ? <NoOrigin /> : list.ListEmptyComponent}
        ListFooterComponent={list.ListFooterComponent ?? end}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.xs },
  end: { marginTop: space.lg },
});
