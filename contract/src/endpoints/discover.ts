import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';
import { weekdays } from '../rules/calendar';
import { NEARBY_KM, WIDE_KM } from '../rules/distance';
import { category, crowd, venue } from './venues';

export const nearbyInput = field.paging.extend({
  lat: field.latitude,
  lng: field.longitude,
  radius: z.number().positive().max(WIDE_KM).default(NEARBY_KM),
});

const venueSummary = venue
  .pick({
    id: true,
    name: true,
    category: true,
    district: true,
    lat: true,
    lng: true,
    crowd: true,
    crowdUpdatedAt: true,
    ratingAvg: true,
    ratingCount: true,
  })
  .extend({
    /** The cover alone, at the size for a list. */
    photos: z.array(z.string()),
  });
export type VenueSummary = z.input<typeof venueSummary>;

const nearbyVenue = venueSummary.extend({
  distanceKm: z.number(),
  /** When a table was asked for: the free slots nearest to that time. */
  freeSlots: z.array(z.string()).optional(),
});
export type NearbyVenue = z.input<typeof nearbyVenue>;

export const discoverEndpoints = defineEndpoints({
  searchVenues: {
    method: 'GET',
    path: '/venues',
    access: 'anyone',
    summary: 'Find published venues, nearest first',
    input: nearbyInput.extend({
      q: field.text(limits.search).optional(),
      category: category.optional(),
      crowd: crowd.optional(),
      openNow: z.boolean().optional(),
      date: field.date.optional(),
      time: field.clockTime.optional(),
      partySize: field.count(1, limits.partySize).optional(),
    }),
    output: field.pageOf(nearbyVenue).extend({
      /** The wall clock where the search was made. */
      localNow: z.string(),
    }),
  },
  getUsualCrowd: {
    method: 'GET',
    path: '/venues/:id/usual-crowd',
    access: 'anyone',
    summary: 'The usual crowd by weekday and hour, where there is enough history',
    output: field.pageOf(
      z.object({
        weekday: z.enum(weekdays),
        hour: z.number(),
        level: z.number().describe('1 (low) to 3 (high)'),
      }),
    ),
  },
  listFavourites: {
    method: 'GET',
    path: '/favourites',
    access: 'signedIn',
    summary: 'List my favourite venues',
    input: field.paging,
    output: field.pageOf(venueSummary),
  },
  addFavourite: {
    method: 'PUT',
    path: '/venues/:id/favourite',
    access: 'signedIn',
    summary: 'Add a venue to my favourites',
  },
  removeFavourite: {
    method: 'DELETE',
    path: '/venues/:id/favourite',
    access: 'signedIn',
    summary: 'Remove a venue from my favourites',
  },
});
