import { links } from '@partiu/contract';
import { sql, type NotNull } from 'kysely';
import type { Context } from '../../context';
import type { Sweep } from '../../module';
import { notify } from '../notifications/notify';
import { lockBalances, movePoints } from '../points/movePoints';
import { refundWording } from './wording';

const SWEEP_BATCH = 50;

interface UnusedCode {
  id: string;
  userId: string;
}

interface VoidedCode extends UnusedCode {
  venueId: string;
  venueName: string;
  title: string;
  costPoints: number;
}

export const unusedCodes = ({ db }: Context) =>
  db
    .selectFrom('redemptions')
    .select(['id', 'userId', 'costPoints'])
    .where('status', '=', sql.lit('issued'))
    .where('userId', 'is not', null)
    .$narrowType<{ userId: NotNull }>();

export const overdueCodes = (ctx: Context) =>
  unusedCodes(ctx).where('expiresAt', '<=', ctx.now).orderBy('expiresAt').limit(SWEEP_BATCH);

/** Ends codes and returns their stock. One that was used or ended meanwhile is left out of the answer. */
export async function voidCodes({ db, now }: Context, codes: UnusedCode[]) {
  const { rows } = await sql<VoidedCode>`
    with voided as (
      update redemptions set status = 'expired', expires_at = least(expires_at, ${now})
      where id = any(${codes.map(({ id }) => id)}) and status = 'issued'
      returning *
    ), restocked as (
      update rewards set stock = stock + returned.units
      from (select reward_id, count(*) as units from voided where from_stock group by reward_id) as returned
      where rewards.id = returned.reward_id
    )
    select voided.id, user_id, venue_id, venues.name as venue_name, title, cost_points
    from voided join venues on venues.id = venue_id
  `.execute(db);
  return rows;
}

/** Ends codes, gives back what was paid for them, and tells each holder why. Answers how many. */
export async function refundCodes(
  ctx: Context,
  codes: UnusedCode[],
  reason: keyof typeof refundWording,
) {
  if (codes.length === 0) return 0;
  // Accounts before rewards, which is the order in which a redeem takes them.
  await lockBalances(
    ctx,
    codes.map(({ userId }) => userId),
  );
  const voided = await voidCodes(ctx, codes);
  await movePoints(
    ctx,
    voided.map(({ id, userId, venueId, title, costPoints }) => ({
      userId,
      points: costPoints,
      cause: 'refund',
      refId: id,
      venueId,
      title,
    })),
  );
  for (const code of voided) {
    await notify(ctx, {
      to: [code.userId],
      kind: 'reward',
      topic: reason,
      refId: code.id,
      link: links.redemption(code.id),
      wording: refundWording[reason](code),
    });
  }
  return voided.length;
}

export const refundOverdueCodes: Sweep = async (ctx) =>
  refundCodes(ctx, await overdueCodes(ctx).execute(), 'expired');
