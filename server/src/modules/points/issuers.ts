import { sql } from 'kysely';
import type { Db } from '../../db/database';

/** The venues that issued the most points. Many points among few guests is what farming looks like. */
export function topIssuers(db: Db, { since, limit }: { since: Date; limit: number }) {
  const issued = db
    .selectFrom('ledgerEntries')
    .select([
      'venueId',
      sql<number>`sum(points)`.as('points'),
      sql<number>`coalesce(sum(points) filter (where cause = 'challenge'), 0)`.as('fromChallenges'),
      sql<number>`count(distinct user_id)`.as('guests'),
    ])
    .where(sql<boolean>`cause in ('check_in', 'challenge')`)
    .where('venueId', 'is not', null)
    .where('createdAt', '>=', since)
    .groupBy('venueId')
    .orderBy('points', 'desc')
    .limit(limit);
  return db
    .selectFrom(issued.as('issued'))
    .innerJoin('venues', 'venues.id', 'issued.venueId')
    .select(['venues.id', 'name', 'city', 'listed', 'points', 'fromChallenges', 'guests'])
    .orderBy('points', 'desc')
    .execute();
}
