import type { Endpoints } from '@partiu/contract';
import type { PublicContext } from '../../context';
import type { Handler } from '../../module';
import { visibleEvent } from '../events/eventRecord';
import { shownReview } from '../reviews/readReviews';
import { visibleVenue } from '../venues/access';

const inSight = {
  review: shownReview,
  event: visibleEvent,
  venue: (ctx: PublicContext, id: string) => visibleVenue(ctx, id).select('id'),
};

export const createReport: Handler<Endpoints['createReport']> = async (
  ctx,
  { target, targetId, reason, details = '' },
) => {
  const { db, now, user } = ctx;
  await inSight[target](ctx, targetId).executeTakeFirstOrThrow();
  // Reporting the same thing again rewords the open report instead of filling the operator's list.
  return db
    .insertInto('reports')
    .values({ userId: user.id, target, targetId, reason, details, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['targetId', 'userId'])
        .where('resolvedAt', 'is', null)
        .doUpdateSet({ reason, details }),
    )
    .returning(['id', 'createdAt'])
    .executeTakeFirstOrThrow();
};
