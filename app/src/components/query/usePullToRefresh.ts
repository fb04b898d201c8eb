import { useState } from 'react';
import type { Query } from './QueryView';

/** Spins only for a pull, not for the refreshes that happen by themselves. */
export function usePullToRefresh(...queries: Query<unknown>[]) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await Promise.all(queries.map((query) => query.isUninitialized || query.refetch()));
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
