import type { VenueSummary } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { FavouriteButton } from '../../components/discover/FavouriteButton';
import { VenueCard } from '../../components/discover/VenueCard';
import { PagedList } from '../../components/query';
import { EmptyState, Screen, SkeletonList } from '../../components/ui';
import { useOrigin } from '../../hooks/useOrigin';
import { openTab } from '../../navigation/actions';
import { useListFavouritesInfiniteQuery } from '../../services/api/discover';

export function FavouritesScreen() {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const query = useListFavouritesInfiniteQuery();
  return (
    <Screen background="wash" title={t('discover.favourites.title')}>
      <PagedList<VenueSummary>
        query={query}
        skeleton={<SkeletonList shape="card" />}
        empty={
          <EmptyState
            icon="heart"
            tone="danger"
            title={t('discover.favourites.empty')}
            message={t('discover.favourites.emptyHint')}
            action={{ title: t('discover.favourites.explore'), onPress: () => openTab('Discover') }}
          />
        }
        // The key keeps a recycled card from inheriting another venue's heart.
        renderItem={({ item }) => (
          <VenueCard
            venue={item}
            origin={origin}
            topRight={<FavouriteButton key={item.id} favourite offerUndo venue={item} />}
          />
        )}
      />
    </Screen>
  );
}
