import { limits } from '@partiu/contract';
import { useListRedemptionsInfiniteQuery } from '../../../services/api/points';

/** The codes that are still to be used. They are kept on the phone, for a counter with no signal. */
export function useOpenCodes() {
  const { currentData } = useListRedemptionsInfiniteQuery({
    status: 'issued',
    limit: limits.maxPageSize,
  });
  return currentData?.pages[0]?.items ?? [];
}
