import { distanceKm, NEARBY_KM, type Endpoints, type Position } from '@partiu/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { UserContext } from '../../context';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Handler } from '../../module';
import { visitedVenueIds } from '../checkIns/visitedVenues';
import { presentCard } from '../discover/card';
import { chordFrom, keyOf, nearestCards, nearestKey, type RankedCard } from '../discover/nearest';
import { optionalPhotoUrl } from '../photos/photoUrl';
import { listingHas } from '../points/listingHas';
import { originOf } from '../points/origin';
import { rewardsWithVenue } from './catalogue';

const offersRewards = listingHas('rewards', sql`active`);

/** The list has two parts, each nearest first: the venues that the guest has visited, then the others. */
const place = z.object({ visited: z.boolean(), key: nearestKey });

interface Part {
  origin?: Position;
  after?: z.output<typeof nearestKey>;
  count: number;
}

async function visitedVenues(ctx: UserContext, { origin, after, count }: Part) {
  const { rows } = await sql<RankedCard>`
    select * from (
      select id, card, ${origin ? chordFrom(origin) : sql`0::float8`} as chord from listings
      where id = any(${visitedVenueIds(ctx)}) and ${offersRewards}
    ) as visited
    where ${after ? sql`(chord, id) > (${sql.join(after)})` : sql`true`}
    order by chord, id limit ${count}
  `.execute(ctx.db);
  return rows;
}

async function otherVenues(ctx: UserContext, { origin, after, count }: Part) {
  if (!origin || count === 0) return [];
  const conditions = [offersRewards, sql`id <> all(${visitedVenueIds(ctx)})`];
  return nearestCards(ctx.db, { ...origin, radius: NEARBY_KM, conditions, after, count });
}

export const searchRewards: Handler<Endpoints['searchRewards']> = async (
  ctx,
  { cursor, limit, ...position },
) => {
  const seen = readCursor(cursor, place);
  const origin = await originOf(ctx, position);
  const pastVisited = seen?.visited === false;

  const visited = pastVisited
    ? []
    : await visitedVenues(ctx, { origin, after: seen?.key, count: limit + 1 });
  const others = await otherVenues(ctx, {
    origin,
    after: pastVisited ? seen.key : undefined,
    count: limit + 1 - visited.length,
  });
  const page = toPage([...visited, ...others], limit, (venue) => ({
    visited: visited.includes(venue),
    key: keyOf(venue),
  }));

  const rewards = await rewardsWithVenue(ctx)
    .where(sql<boolean>`active and venue_id = any(${page.items.map(({ id }) => id)})`)
    .execute();
  return mapPage(page, ({ card }) => {
    const venue = presentCard(ctx, card);
    return {
      ...venue,
      photo: optionalPhotoUrl(ctx, venue.coverId, 'thumb'),
      distanceKm: origin ? distanceKm(origin, venue) : null,
      rewards: rewards.filter(({ venueId }) => venueId === venue.id),
    };
  });
};
