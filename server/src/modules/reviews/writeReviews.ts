import type { Endpoints } from '@partiu/contract';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { callerRole, visibleVenue } from '../venues/access';
import { readReview } from './readReviews';

// The venue's rating follows each of these writes by a trigger.

export const saveReview: Handler<Endpoints['saveReview']> = async (
  ctx,
  { id: venueId, stars, comment = '' },
) => {
  const { db, now, user } = ctx;
  const { role, hasCheckedIn } = await visibleVenue(ctx, venueId)
    .select((eb) => [
      callerRole(ctx, 'venues.id').as('role'),
      eb
        .exists(
          eb.selectFrom('checkIns').where('userId', '=', user.id).where('venueId', '=', venueId),
        )
        .as('hasCheckedIn'),
    ])
    .forKeyShare()
    .executeTakeFirstOrThrow();
  if (role) refuse('OWN_VENUE');
  if (!hasCheckedIn) refuse('CHECKIN_REQUIRED');

  const { id } = await db
    .insertInto('reviews')
    .values({ userId: user.id, venueId, stars, comment, createdAt: now, updatedAt: now })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'venueId']).doUpdateSet({ stars, comment, updatedAt: now }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return readReview(ctx, id);
};

export const deleteReview: Handler<Endpoints['deleteReview']> = async (
  { db, user },
  { id: venueId },
) => {
  await db
    .deleteFrom('reviews')
    .where('userId', '=', user.id)
    .where('venueId', '=', venueId)
    .execute();
};

export const replyToReview: Handler<Endpoints['replyToReview']> = async (ctx, { id, reply }) => {
  const replied = await ctx.db
    .updateTable('reviews')
    .set({ reply })
    .where('id', '=', id)
    .where('reply', 'is', null)
    .returning('hidden')
    .executeTakeFirst();
  if (!replied) refuse('ALREADY_REPLIED');
  if (replied.hidden) refuse('NOT_FOUND');
  return readReview(ctx, id);
};
