import { limits } from '@partiu/contract';
import { useManagedVenue } from '../../../hooks/useManagedVenue';
import { useListVenueRewardsInfiniteQuery } from '../../../services/api/points';

/** All of the venue's rewards, which fit on one page. */
export const useManagedRewards = () =>
  useListVenueRewardsInfiniteQuery({ id: useManagedVenue().id, limit: limits.rewardsPerVenue });
