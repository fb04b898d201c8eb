import { field, limits, type Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { callerRole, visibleVenue } from '../venues/access';

export const rewardsWithVenue = ({ db }: Context) =>
  db
    .selectFrom('rewards')
    .innerJoin('venues', 'venues.id', 'rewards.venueId')
    .selectAll('rewards')
    .select('venues.name as venueName')
    .orderBy('costPoints')
    .orderBy('rewards.id');

const readReward = (ctx: Context, id: string) =>
  rewardsWithVenue(ctx).where('rewards.id', '=', id).executeTakeFirstOrThrow();

const costKey = z.tuple([z.int32(), field.id]);

export const listVenueRewards: Handler<Endpoints['listVenueRewards']> = async (
  ctx,
  { id, cursor, limit },
) => {
  const seen = readCursor(cursor, costKey);
  const { role } = await visibleVenue(ctx, id)
    .select(callerRole(ctx, 'venues.id').as('role'))
    .executeTakeFirstOrThrow();

  let query = rewardsWithVenue(ctx).where('venueId', '=', id);
  if (role !== 'owner') query = query.where('active', '=', true);
  if (seen) query = query.where(sql<boolean>`(cost_points, rewards.id) > (${sql.join(seen)})`);
  return toPage(await query.limit(limit + 1).execute(), limit, (reward) => [
    reward.costPoints,
    reward.id,
  ]);
};

export const createReward: Handler<Endpoints['createReward']> = async (
  ctx,
  { id: venueId, ...reward },
) => {
  const { offered } = await ctx.db
    .selectFrom('rewards')
    .select(sql<number>`count(*)`.as('offered'))
    .where('venueId', '=', venueId)
    .executeTakeFirstOrThrow();
  if (offered >= limits.rewardsPerVenue) refuse('LIMIT_REACHED');

  const { id } = await ctx.db
    .insertInto('rewards')
    .values({ ...reward, venueId, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readReward(ctx, id);
};

export const updateReward: Handler<Endpoints['updateReward']> = async (ctx, { id, ...changes }) => {
  if (Object.keys(changes).length > 0)
    await ctx.db.updateTable('rewards').set(changes).where('id', '=', id).execute();
  return readReward(ctx, id);
};
