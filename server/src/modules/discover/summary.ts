import type { Context } from '../../context';
import { photoUrl } from '../photos/photoUrl';

/** What a venue's card shows, beside its id. */
export const summaryColumns = [
  'name',
  'category',
  'district',
  'lat',
  'lng',
  'crowd',
  'crowdUpdatedAt',
  'ratingAvg',
  'ratingCount',
  'photoIds',
] as const;

/** Adds to the row itself: copying a page of them shows in Discover's profile. */
export const withCover = <T extends { photoIds: string[] }>(ctx: Context, venue: T) =>
  Object.assign(venue, {
    photos: venue.photoIds.slice(0, 1).map((id) => photoUrl(ctx, id, 'card')),
  });
