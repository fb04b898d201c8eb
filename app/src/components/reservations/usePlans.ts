import type { EventSummary, Reservation } from '@partiu/contract';
import { useMemo } from 'react';
import { itemsOf } from '../../services/api';
import { useListMyEventsInfiniteQuery } from '../../services/api/events';
import { useListReservationsInfiniteQuery } from '../../services/api/reservations';

type Plan = Reservation | EventSummary;

interface Pages {
  pages: { items: Plan[]; nextCursor: string | null }[];
}

/** Interleaves sorted lists, stopping where one that has more pages runs out. */
function interleave(lists: Pages[], direction: 1 | -1) {
  const order = (a: Plan, b: Plan) => direction * (Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const edges = lists.flatMap(({ pages }) =>
    pages.slice(-1).flatMap(({ items, nextCursor }) => (nextCursor ? items.slice(-1) : [])),
  );
  return lists
    .flatMap(itemsOf)
    .filter((plan) => edges.every((edge) => order(plan, edge) <= 0))
    .sort(order);
}

/** The guest's tables and event lists as one paged query, in order of time. */
export function usePlans(when: 'upcoming' | 'past') {
  const tables = useListReservationsInfiniteQuery({ when });
  const lists = useListMyEventsInfiniteQuery({ when });
  const both = [tables, lists];

  const currentData = useMemo(() => {
    const loaded = [tables.currentData, lists.currentData].filter((data) => data !== undefined);
    const items = interleave(loaded, when === 'upcoming' ? 1 : -1);
    // "Nothing planned" is true only once both have answered.
    return items.length > 0 || loaded.length === 2 ? { pages: [{ items }] } : undefined;
  }, [tables.currentData, lists.currentData, when]);

  return {
    currentData,
    error: tables.error ?? lists.error,
    isFetching: both.some((query) => query.isFetching),
    isUninitialized: both.some((query) => query.isUninitialized),
    hasNextPage: both.some((query) => query.hasNextPage),
    refetch: () => Promise.all(both.map((query) => query.refetch())),
    fetchNextPage: () => both.map((query) => query.hasNextPage && query.fetchNextPage()),
  };
}
