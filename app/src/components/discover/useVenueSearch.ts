import type { Category } from '@partiu/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useNow } from '../../hooks/useNow';
import { useOrigin } from '../../hooks/useOrigin';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { beats } from '../../services/api';
import { useSearchVenuesInfiniteQuery } from '../../services/api/discover';
import { phoneLocalNow } from '../../utils/format';
import type { Filters } from './filters';

const TYPING_PAUSE_MS = 250;

/** What the person is looking for on Discover, and the venues that answer it. */
export function useVenueSearch() {
  const area = useOrigin();
  const now = useNow();
  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const [category, setCategory] = useState<Category>();
  const [filters, setFilters] = useState<Filters>({});

  const { origin, radius } = area;
  const { table, ...others } = filters;
  // Emptying the field needs no pause.
  const wanted = { q: (typed && settled) || undefined, category, ...others, ...table };
  const query = useSearchVenuesInfiniteQuery(
    origin ? { lat: origin.lat, lng: origin.lng, radius, ...wanted } : skipToken,
  );

  // Crowds and free tables change by the minute. A longer list would cost a request for each page.
  useRefreshInView(() => {
    const isStale = Date.now() - (query.startedTimeStamp ?? Infinity) > beats.slow;
    if (isStale && query.currentData?.pages.length === 1) void query.refetch();
  }, beats.slow);

  return {
    ...area,
    query,
    typed,
    setTyped,
    category,
    setCategory,
    filters,
    setFilters,
    narrowed: Object.values(wanted).some(Boolean),
    /** The wall clock of the venues around, or the phone's until the server has given it. */
    localNow: query.data?.pages[0]?.localNow ?? phoneLocalNow(now),
    clear() {
      setTyped('');
      setCategory(undefined);
      setFilters({});
    },
  };
}

export type VenueSearch = ReturnType<typeof useVenueSearch>;
