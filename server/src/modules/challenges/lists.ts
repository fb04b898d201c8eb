import { DAY_MS, field, NEARBY_KM, type Endpoints, type Position } from '@partiu/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { UserContext } from '../../context';
import { pageOfList, readCursor, toPage } from '../../db/paging';
import type { Handler } from '../../module';
import { visitedVenueIds } from '../checkIns/visitedVenues';
import { nearestIds } from '../discover/nearest';
import { listingHas } from '../points/listingHas';
import { originOf } from '../points/origin';
import { visibleVenue } from '../venues/access';
import { isOpen, openChallenges, withProgress } from './records';

const NEARBY_VENUES = 20;

/** How long a finished challenge stays at the top before it makes way. */
const FRESHLY_FINISHED_MS = DAY_MS;

const rankKey = z.tuple([z.int32(), field.id]);

async function nearbyVenueIds(ctx: UserContext, position: Partial<Position>) {
  const origin = await originOf(ctx, position);
  if (!origin) return [];
  const venues = await nearestIds(ctx.db, {
    ...origin,
    radius: NEARBY_KM,
    conditions: [listingHas('challenges', isOpen(ctx))],
    count: NEARBY_VENUES,
  });
  return venues.map(({ id }) => id);
}

/** Those under way come first, then the operator's and visited venues', then the others by distance. */
export const listChallenges: Handler<Endpoints['listChallenges']> = async (
  ctx,
  { cursor, limit, ...position },
) => {
  const seen = readCursor(cursor, rankKey);
  const nearby = sql`${await nearbyVenueIds(ctx, position)}::uuid[]`;
  const visited = visitedVenueIds(ctx);
  const rank = sql<number>`case
    when completed_at < ${new Date(ctx.now.getTime() - FRESHLY_FINISHED_MS)} then ${sql.lit(NEARBY_VENUES + 1)}
    when challenge_progress.count > 0 then -1
    when challenges.venue_id is null or challenges.venue_id = any(${visited}) then 0
    else array_position(${nearby}, challenges.venue_id)
  end`;

  const ranked = openChallenges(ctx)
    .select(rank.as('rank'))
    .where(
      sql<boolean>`(challenges.venue_id is null or challenges.venue_id = any(${visited} || ${nearby}))`,
    )
    .where('listed', 'is not', false);
  const rows = await ctx.db
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where(seen ? sql<boolean>`(rank, id) > (${sql.join(seen)})` : sql.lit(true))
    .orderBy('rank')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => [row.rank, row.id]);
  return { ...page, items: await withProgress(ctx, page.items) };
};

export const listVenueChallenges: Handler<Endpoints['listVenueChallenges']> = async (
  ctx,
  { id, ...paging },
) => {
  await visibleVenue(ctx, id).select('id').executeTakeFirstOrThrow();
  const rows = await openChallenges(ctx)
    .where('challenges.venueId', '=', id)
    .orderBy('challenges.id')
    .execute();
  return pageOfList(await withProgress(ctx, rows), paging);
};
