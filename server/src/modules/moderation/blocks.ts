import type { Endpoints } from '@partiu/contract';
import { mapPage, pageByTime } from '../../db/paging';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { deleteOwn } from '../accounts/deleteOwn';
import { authorName } from '../reviews/authorName';
import { shownReview } from '../reviews/readReviews';

export const blockAuthor: Handler<Endpoints['blockAuthor']> = async (ctx, { reviewId }) => {
  const review = await shownReview(ctx, reviewId).executeTakeFirstOrThrow();
  if (review.userId === ctx.user.id) refuse('INVALID_INPUT', 'reviewId: that review is your own');
  const block = await ctx.db
    .insertInto('blocks')
    .values({ userId: ctx.user.id, authorId: review.userId, createdAt: ctx.now })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'authorId']).doUpdateSet({ createdAt: ctx.now }),
    )
    .returning(['id', 'createdAt'])
    .executeTakeFirstOrThrow();
  return { ...block, authorName: authorName(review.displayName) };
};

export const listBlocks: Handler<Endpoints['listBlocks']> = async ({ db, user }, paging) => {
  const mine = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['blocks.id', 'blocks.createdAt', 'displayName'])
    .where('userId', '=', user.id);
  const page = await pageByTime(mine, ['blocks.createdAt', 'blocks.id', 'desc'], paging);
  return mapPage(page, (block) => ({ ...block, authorName: authorName(block.displayName) }));
};

export const unblockAuthor = deleteOwn('blocks');
