import { CHECK_IN_POINTS, HOUR_MS, parseQrPayload, type Endpoints } from '@partiu/contract';
import type { UserContext } from '../../context';
import type { Handler } from '../../module';
import { Refusal, refuse } from '../../refusal';
import { advanceChallenges } from '../challenges/advance';
import { markListArrived } from '../events/arrival';
import { movePoints } from '../points/movePoints';
import { markTableArrived } from '../reservations/arrival';
import { callerRole } from '../venues/access';
import { closedBecause, eventDoor, venueDoor, type Door } from './doors';
import { isCurrent, isSignedWith } from './qr';

const BETWEEN_CHECK_INS_MS = 12 * HOUR_MS;

/** The door that a scanned text opens for the caller. A forged one learns nothing but that it is invalid. */
async function openDoor(ctx: UserContext, scanned: string): Promise<Door> {
  const payload = parseQrPayload(scanned) ?? refuse('QR_INVALID');
  const role = callerRole(ctx, 'venues.id').as('role');
  const door =
    (await venueDoor(ctx, payload.id).select(role).forKeyShare('venues').executeTakeFirst()) ??
    (await eventDoor(ctx, payload.id).select(role).forKeyShare('venues').executeTakeFirst());
  if (!door || !isSignedWith(door.qrSecret, payload)) refuse('QR_INVALID');
  if (!isCurrent(payload, ctx.now)) refuse('QR_EXPIRED');

  const closed = closedBecause(door, ctx.now);
  if (closed) refuse(closed);
  if (door.role) refuse('OWN_VENUE');
  return door;
}

const recentCheckIn = ({ db, now, user }: UserContext, venueId: string) =>
  db
    .selectFrom('checkIns')
    .select('at')
    .where('userId', '=', user.id)
    .where('venueId', '=', venueId)
    .where('at', '>', new Date(now.getTime() - BETWEEN_CHECK_INS_MS))
    .executeTakeFirst();

export const checkIn: Handler<Endpoints['checkIn']> = async (ctx, { payload }) => {
  const userId = ctx.user.id;
  const { id, venueId, venueName } = await openDoor(ctx, payload);
  const eventId = id === venueId ? undefined : id;

  const atTable = await markTableArrived(ctx, userId, venueId);
  const onList = await markListArrived(ctx, userId, venueId, eventId);
  const arrived = atTable || onList;
  // Returned and not thrown, so that the arrival stands.
  if (await recentCheckIn(ctx, venueId)) return new Refusal('ALREADY_CHECKED_IN', { arrived });

  const visit = await ctx.db
    .insertInto('checkIns')
    .values({ userId, venueId, eventId, at: ctx.now, pointsAwarded: CHECK_IN_POINTS })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { challenges, payments } = await advanceChallenges(ctx, visit);
  const balances = await movePoints(ctx, [
    { userId, points: visit.pointsAwarded, cause: 'check_in', refId: visit.id, venueId },
    ...payments,
  ]);
  return { ...visit, userId, venueName, arrived, challenges, points: balances.get(userId) ?? 0 };
};
