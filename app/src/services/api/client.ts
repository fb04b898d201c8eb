import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

const tagTypes = [
  'everything',
  'me',
  'notifications',
  'blocks',
  'addresses',
  'venues',
  'menu',
  'staff',
  'favourites',
  'reviews',
  'slots',
  'reservations',
  'waitlist',
  'tonight',
  'events',
  'doorList',
  'points',
  'challenges',
  'rewards',
  'redemptions',
] as const;

export type TagType = (typeof tagTypes)[number];

/** Each area adds its calls with `api.injectEndpoints` and the builders beside this file. */
export const api = createApi({
  baseQuery,
  tagTypes,
  // What is cached paints at once, but other people change it: a screen that opens asks again.
  refetchOnMountOrArgChange: true,
  // Otherwise one stalled read would hold back the refresh after a save.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Asks again for all that is on a mounted screen. */
export const refreshEverything = () => api.util.invalidateTags(['everything']);
