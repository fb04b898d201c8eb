import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FavouriteButton } from '../../components/discover/FavouriteButton';
import { PhotoCarousel } from '../../components/discover/venue/PhotoCarousel';
import { ReserveBar } from '../../components/discover/venue/ReserveBar';
import { TabRow, type TabItem } from '../../components/discover/venue/TabRow';
import { useTabList, venueTabs, type VenueTab } from '../../components/discover/venue/useTabList';
import { VenueHeader } from '../../components/discover/venue/VenueHeader';
import { QueryView, usePullToRefresh } from '../../components/query';
import {
  HeroList,
  HeroSkeleton,
  IconButton,
  SegmentedTabs,
  Skeleton,
  SkeletonList,
} from '../../components/ui';
import { useShareLink } from '../../hooks/useShareLink';
import type { ScreenProps } from '../../navigation/types';
import { selectVenueCard } from '../../services/api/discover';
import { useGetVenueQuery } from '../../services/api/venues';
import { useAppSelector } from '../../store/hooks';
import { layout, radius, space } from '../../utils/theme';

/** The tabs and the space around them, which end the list's header. */
const TABS_HEIGHT = 84;

const Gap = () => <View style={styles.gap} />;
const renderItem = ({ item }: { item: TabItem }) => <TabRow item={item} />;

export function VenueScreen({ route }: ScreenProps<'Venue'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const share = useShareLink();
  const { top } = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const heroHeight = Math.min(320, Math.round(useWindowDimensions().height * 0.36));
  const listRef = useRef<FlashListRef<TabItem>>(null);
  const [tab, setTab] = useState<VenueTab>('menu');

  const query = useGetVenueQuery({ id });
  const shown = useTabList(id, tab);
  const pull = usePullToRefresh(query, shown.query);
  const venue = query.currentData;
  const card = useAppSelector((state) => venue ?? selectVenueCard(state, id));

  function showMenu() {
    setTab('menu');
    const rowsAt = listRef.current?.getFirstItemOffset() ?? 0;
    listRef.current?.scrollToOffset({
      offset: rowsAt - TABS_HEIGHT - layout.topBar - top,
      animated,
    });
  }

  return (
    <QueryView
      query={{ ...query, data: card, currentData: card }}
      screen={{}}
      skeletonScreen={
        <HeroSkeleton heroHeight={heroHeight}>
          <Skeleton height={114} radius={radius.lg} />
          <SkeletonList shape="row" />
        </HeroSkeleton>
      }
    >
      {(card) => (
        <HeroList<TabItem>
          {...shown.list}
          {...pull}
          ref={listRef}
          title={card.name}
          heroHeight={heroHeight}
          hero={<PhotoCarousel venue={card} height={heroHeight} />}
          actions={
            <>
              <IconButton
                icon="share-social-outline"
                label={t('discover.share.action')}
                onPress={() => void share('venue', card)}
              />
              <FavouriteButton venue={card} favourite={!!venue?.favourite} />
            </>
          }
          header={
            <>
              <VenueHeader card={card} query={query} onMenu={showMenu} />
              <SegmentedTabs
                options={venueTabs.map((value) => ({ value, title: t(`discover.venue.${value}`) }))}
                value={tab}
                onChange={setTab}
              />
            </>
          }
          footer={<ReserveBar venueId={id} venue={venue} />}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          getItemType={(item) => item.kind}
          ItemSeparatorComponent={Gap}
          ListEmptyComponent={<View style={styles.gutter}>{shown.list.ListEmptyComponent}</View>}
          ListFooterComponentStyle={styles.gutter}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  gutter: { paddingHorizontal: layout.gutter },
});
