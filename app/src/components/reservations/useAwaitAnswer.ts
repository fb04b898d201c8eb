import type { Reservation } from '@partiu/contract';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { beats } from '../../services/api';
import type { Query } from '../query';

/** Keeps reservations on screen current, most closely while a venue has yet to answer. */
export function useAwaitAnswer(shown: Reservation[] | undefined, ...queries: Query<unknown>[]) {
  const awaiting = shown?.some(({ status }) => status === 'pending');
  useRefreshInView(
    () => queries.map((query) => query.isFetching || query.refetch()),
    awaiting ? beats.live : beats.news,
  );
}
