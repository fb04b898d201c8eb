import type { Endpoints } from '@partiu/contract';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { callerRole } from '../venues/access';
import { idIs } from './conditions';
import { presentTicket } from './guestView';
import { applyMove } from './moves';

const moveTo = { approved: 'approve', declined: 'decline', cancelled: 'cancel' } as const;

export const moveReservation: Handler<Endpoints['moveReservation']> = async (
  ctx,
  { id, status, reason },
) => {
  const { userId, role } = await ctx.db
    .selectFrom('reservations')
    .select(['userId', callerRole(ctx, 'reservations.venueId').as('role')])
    .where(idIs(id))
    .executeTakeFirstOrThrow();
  const [isGuest, isStaff] = [userId === ctx.user.id, role !== null];
  if (!isGuest && !isStaff) refuse('NOT_FOUND');
  if (!(status === 'cancelled' ? isGuest : isStaff)) refuse('FORBIDDEN');

  const [ticket] = await applyMove(ctx, moveTo[status], idIs(id), reason);
  return presentTicket(ctx, ticket ?? refuse('INVALID_STATUS_CHANGE'));
};
