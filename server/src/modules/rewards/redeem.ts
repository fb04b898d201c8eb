import { CODE_LIFETIME_DAYS, DAY_MS, type Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import type { UserContext } from '../../context';
import type { Row } from '../../db/database';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { movePoints } from '../points/movePoints';
import { rewardsWithVenue } from './catalogue';
import { randomCode } from './codes';
import { presentRedemption } from './redemptions';
import { overdueCodes, refundCodes } from './refunds';

/** The points and stock that overdue codes hold are free to use, whether or not the sweep has come by. */
async function releaseOverdue(ctx: UserContext, rewardId: string) {
  const codes = await overdueCodes(ctx)
    .where((eb) => eb.or({ userId: ctx.user.id, rewardId }))
    .execute();
  await refundCodes(ctx, codes, 'expired');
}

const readOffer = (ctx: UserContext, id: string) =>
  rewardsWithVenue(ctx)
    .select([
      'timeZone',
      sql<number>`(select points from users where id = ${ctx.user.id})`.as('balance'),
      sql<number>`(
        select count(*) from redemptions
        where user_id = ${ctx.user.id} and reward_id = rewards.id and status <> 'expired'
      )`.as('timesRedeemed'),
    ])
    .where('rewards.id', '=', id)
    .where(sql<boolean>`rewards.active and venues.listed`)
    .forKeyShare('venues')
    .executeTakeFirstOrThrow();

async function issueCode(ctx: UserContext, reward: Row<'rewards'>): Promise<Row<'redemptions'>> {
  const issued = await ctx.db
    .insertInto('redemptions')
    .values({
      userId: ctx.user.id,
      rewardId: reward.id,
      venueId: reward.venueId,
      title: reward.title,
      costPoints: reward.costPoints,
      fromStock: reward.stock !== null,
      code: randomCode(),
      expiresAt: new Date(ctx.now.getTime() + CODE_LIFETIME_DAYS * DAY_MS),
      createdAt: ctx.now,
    })
    .onConflict((conflict) => conflict.columns(['venueId', 'code']).doNothing())
    .returningAll()
    .executeTakeFirst();
  return issued ?? issueCode(ctx, reward);
}

async function takeFromStock({ db }: UserContext, id: string) {
  const taken = await db
    .updateTable('rewards')
    .set({ stock: sql`stock - 1` })
    .where('id', '=', id)
    .where('stock', 'is distinct from', 0)
    .returning('id')
    .executeTakeFirst();
  if (!taken) refuse('OUT_OF_STOCK');
}

export const redeemReward: Handler<Endpoints['redeemReward']> = async (
  ctx,
  { id, costPoints: agreedCost },
) => {
  await releaseOverdue(ctx, id);
  const offer = await readOffer(ctx, id);
  const { venueId, venueName, timeZone, title, costPoints } = offer;
  if (agreedCost !== undefined && agreedCost !== costPoints) refuse('REWARD_COST_CHANGED');
  if (offer.stock === 0) refuse('OUT_OF_STOCK');
  if (offer.timesRedeemed >= (offer.perGuestLimit ?? Infinity)) refuse('REWARD_LIMIT_REACHED');
  if (offer.balance < costPoints) refuse('INSUFFICIENT_POINTS');

  const userId = ctx.user.id;
  const code = await issueCode(ctx, offer);
  await movePoints(ctx, [
    { userId, points: -costPoints, cause: 'redemption', refId: code.id, venueId, title },
  ]);
  // Last, since every guest who wants this reward waits for the same row.
  if (code.fromStock) await takeFromStock(ctx, id);
  return presentRedemption(ctx, { ...code, userId, venueName, timeZone });
};
