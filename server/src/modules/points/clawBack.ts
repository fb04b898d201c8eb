import { randomUUID } from 'node:crypto';
import { links } from '@partiu/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notify } from '../notifications/notify';
import { refundCodes, unusedCodes } from '../rewards/refunds';
import { lockBalances, movePoints } from './movePoints';
import { pointsTakenBack } from './wording';

/** What each guest got from a venue, less what was taken back before. */
const debtsTo = ({ db }: Context, venueId: string) =>
  db
    .selectFrom('ledgerEntries')
    .select(['userId', sql<number>`sum(points)`.as('owed')])
    .where('venueId', '=', venueId)
    .where(sql<boolean>`cause in ('check_in', 'challenge', 'clawback')`)
    .groupBy('userId')
    .having(sql<boolean>`sum(points) > 0`)
    .execute();

/** Turns each guest's newest codes back into points, and no more of them than the shortfall takes. */
async function coverFromCodes(ctx: Context, shortfalls: Map<string, number>) {
  const codes = await unusedCodes(ctx)
    .where(sql<boolean>`user_id = any(${[...shortfalls.keys()]})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const needed = [];
  for (const code of codes) {
    const shortfall = shortfalls.get(code.userId) ?? 0;
    if (shortfall > 0) needed.push(code);
    shortfalls.set(code.userId, shortfall - code.costPoints);
  }
  return refundCodes(ctx, needed, 'revoked');
}

/**
 * Takes back what a venue issued, from balances and then from unused codes. What was spent on a code
 * that has been used is out of reach, and no balance goes below zero.
 */
export async function clawBackVenuePoints(ctx: Context, venueId: string) {
  const venue = await ctx.db
    .selectFrom('venues')
    .select('name')
    .where('id', '=', venueId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const debts = await debtsTo(ctx, venueId);
  const debtors = debts.map(({ userId }) => userId);

  const before = await lockBalances(ctx, debtors);
  const codes = await coverFromCodes(
    ctx,
    new Map(debts.map(({ userId, owed }) => [userId, owed - (before.get(userId) ?? 0)])),
  );

  const balances = await lockBalances(ctx, debtors);
  const takings = debts
    .map(({ userId, owed }) => ({ userId, taken: Math.min(owed, balances.get(userId) ?? 0) }))
    .filter(({ taken }) => taken > 0);
  const refId = randomUUID();
  await movePoints(
    ctx,
    takings.map(({ userId, taken }) => ({
      userId,
      points: -taken,
      cause: 'clawback',
      refId,
      venueId,
    })),
  );
  await notify(ctx, {
    to: takings.map(({ userId }) => userId),
    kind: 'reward',
    topic: 'clawback',
    refId,
    link: links.pointsHistory(),
    wording: pointsTakenBack(venue.name),
  });
  return {
    points: takings.reduce((sum, { taken }) => sum + taken, 0),
    guests: takings.length,
    codes,
  };
}
