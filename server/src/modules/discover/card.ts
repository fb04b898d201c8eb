import type { Category, Crowd } from '@partiu/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { photoUrl } from '../photos/photoUrl';

/** As `venue_card` in the migrations packs it. One value is far quicker to fetch than twelve. */
export type StoredCard = [
  id: string,
  name: string,
  category: Category,
  district: string,
  lat: number,
  lng: number,
  crowd: Crowd,
  crowdUpdatedMs: number | null,
  ratingAvg: number,
  ratingCount: number,
  coverId: string | null,
  timeZone: string,
];

/** For a query on `venues`. A listing has its card ready. */
export const cardColumn = sql<StoredCard>`venue_card(venues)`.as('card');

export function presentCard(ctx: Context, card: StoredCard) {
  // prettier-ignore
  const [id, name, category, district, lat, lng, crowd, crowdUpdatedMs, ratingAvg, ratingCount, coverId, timeZone] = card;
  return {
    id,
    name,
    category,
    district,
    lat,
    lng,
    crowd,
    crowdUpdatedAt: crowdUpdatedMs === null ? null : new Date(crowdUpdatedMs),
    ratingAvg,
    ratingCount,
    photos: coverId ? [photoUrl(ctx, coverId, 'card')] : [],
    coverId,
    timeZone,
  };
}
