import type { Review, Reward } from '@partiu/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useListReviewsInfiniteQuery } from '../../../services/api/account';
import {
  useListVenueChallengesQuery,
  useListVenueRewardsInfiniteQuery,
} from '../../../services/api/points';
import { useGetMenuQuery } from '../../../services/api/venues';
import { QueryView, usePagedList } from '../../query';
import { EmptyState } from '../../ui';
import type { TabItem } from './TabRow';

export const venueTabs = ['menu', 'reviews', 'rewards'] as const;
export type VenueTab = (typeof venueTabs)[number];

function useMenu(id: string) {
  const { t } = useTranslation();
  const query = useGetMenuQuery({ id });
  const sections = query.currentData?.items;
  const data = useMemo(
    () =>
      (sections ?? [])
        .filter(({ items }) => items.length > 0)
        .flatMap((section): TabItem[] => [
          { id: section.id, kind: 'heading', title: section.name },
          ...section.items.map((dish) => ({ id: dish.id, kind: 'dish', dish }) as const),
        ]),
    [sections],
  );
  const empty = (
    <EmptyState
      icon="book"
      title={t('discover.venue.noMenu')}
      message={t('discover.venue.noMenuHint')}
    />
  );
  return {
    query,
    list: { data, ListEmptyComponent: <QueryView query={query}>{() => empty}</QueryView> },
  };
}

function useReviews(id: string, shown: boolean) {
  const { t } = useTranslation();
  const query = useListReviewsInfiniteQuery(shown ? { id } : skipToken);
  const list = usePagedList<Review>({
    query,
    empty: (
      <EmptyState
        icon="chatbubbles"
        title={t('discover.venue.noReviews')}
        message={t('discover.venue.noReviewsHint')}
      />
    ),
  });
  const data = list.data.map((review): TabItem => ({ id: review.id, kind: 'review', review }));
  const rating = query.currentData?.pages[0];
  if (rating && data.length > 0) data.unshift({ id: 'rating', kind: 'rating', rating });
  return { query, list: { ...list, data } };
}

function useRewards(id: string, shown: boolean) {
  const { t } = useTranslation();
  const query = useListVenueRewardsInfiniteQuery(shown ? { id } : skipToken);
  const challenges =
    useListVenueChallengesQuery(shown ? { id } : skipToken).currentData?.items ?? [];
  const list = usePagedList<Reward>({
    query,
    empty: (
      <EmptyState
        icon="gift"
        tone="points"
        title={t('discover.venue.noRewards')}
        message={t('discover.venue.noRewardsHint')}
      />
    ),
  });
  // An owner is also sent the paused ones, but here sees the page as a guest does.
  const data = list.data
    .filter(({ active }) => active)
    .map((reward): TabItem => ({ id: reward.id, kind: 'reward', reward }));
  if (challenges.length > 0 && query.currentData && !query.hasNextPage)
    data.push(
      { id: 'challenges', kind: 'heading', title: t('discover.venue.challenges') },
      ...challenges.map(
        (challenge) => ({ id: challenge.id, kind: 'challenge', challenge }) as const,
      ),
    );
  return { query, list: { ...list, data } };
}

/** The query and the list props of the tab in view. Only the menu loads before its tab is opened. */
export const useTabList = (id: string, tab: VenueTab) =>
  ({
    menu: useMenu(id),
    reviews: useReviews(id, tab === 'reviews'),
    rewards: useRewards(id, tab === 'rewards'),
  })[tab];
