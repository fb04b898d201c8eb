import { redemptionStatusAt, type Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Row } from '../../db/database';
import { mapPage, pageByTime } from '../../db/paging';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { toLocal } from '../../venueTime';
import { normaliseCode } from './codes';

const redemptions = ({ db }: Context) =>
  db
    .selectFrom('redemptions')
    .innerJoin('venues', 'venues.id', 'redemptions.venueId')
    .innerJoin('users', 'users.id', 'redemptions.userId')
    .selectAll('redemptions')
    .select(['venues.name as venueName', 'timeZone', 'users.displayName as guestName'])
    .$narrowType<{ userId: string }>();

type RedemptionRow = Row<'redemptions'> & { userId: string; venueName: string; timeZone: string };

export const presentRedemption = ({ now }: Context, row: RedemptionRow) => ({
  ...row,
  status: redemptionStatusAt(row, now),
  localExpiresAt: toLocal(row.expiresAt, row.timeZone),
});

export const listRedemptions: Handler<Endpoints['listRedemptions']> = async (
  ctx,
  { status, ...paging },
) => {
  const mine = redemptions(ctx).where('userId', '=', ctx.user.id);
  const statusNow = sql`case when status = 'issued' and expires_at <= ${ctx.now} then 'expired' else status end`;
  const page = await pageByTime(
    status ? mine.where(statusNow, '=', status) : mine,
    ['redemptions.createdAt', 'redemptions.id', 'desc'],
    paging,
  );
  return mapPage(page, (row) => presentRedemption(ctx, row));
};

export const getRedemption: Handler<Endpoints['getRedemption']> = async (ctx, { id }) =>
  presentRedemption(
    ctx,
    await redemptions(ctx)
      .where('redemptions.id', '=', id)
      .where('userId', '=', ctx.user.id)
      .executeTakeFirstOrThrow(),
  );

export const confirmRedemption: Handler<Endpoints['confirmRedemption']> = async (ctx, { code }) => {
  const row = await redemptions(ctx)
    .where('venueId', '=', ctx.venueId)
    .where('code', '=', normaliseCode(code))
    .forNoKeyUpdate('redemptions')
    .executeTakeFirstOrThrow();
  const status = redemptionStatusAt(row, ctx.now);
  if (status === 'used') refuse('REDEMPTION_USED');
  if (status === 'expired') refuse('REDEMPTION_EXPIRED');
  if (row.userId === ctx.user.id) refuse('OWN_VENUE');

  await ctx.db
    .updateTable('redemptions')
    .set({ status: 'used' })
    .where('id', '=', row.id)
    .execute();
  return { ...presentRedemption(ctx, { ...row, status: 'used' }), guestName: row.guestName };
};
