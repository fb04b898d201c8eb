import type { Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import type { PublicContext } from '../../context';
import type { Row } from '../../db/database';
import { mapPage, pageByTime } from '../../db/paging';
import type { Handler } from '../../module';
import { isVisible, visibleVenue } from '../venues/access';
import { authorName } from './authorName';

const reviewsWithAuthors = ({ db }: PublicContext) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .selectAll('reviews')
    .select('displayName');

const present = ({ user }: PublicContext, review: Row<'reviews'> & { displayName: string }) => ({
  ...review,
  userId: review.userId === user?.id ? review.userId : null,
  authorName: authorName(review.displayName),
  mine: review.userId === user?.id,
});

export const readReview = async (ctx: PublicContext, id: string) =>
  present(
    ctx,
    await reviewsWithAuthors(ctx).where('reviews.id', '=', id).executeTakeFirstOrThrow(),
  );

/** A review that the caller could find in a list, with its author. */
export const shownReview = (ctx: PublicContext, id: string) =>
  reviewsWithAuthors(ctx)
    .innerJoin('venues', 'venues.id', 'reviews.venueId')
    .where('reviews.id', '=', id)
    .where('hidden', '=', false)
    .where(isVisible(ctx));

export const listReviews: Handler<Endpoints['listReviews']> = async (ctx, { id, ...paging }) => {
  const withStars = [1, 2, 3, 4, 5].map(
    (stars) => sql`(count(*) filter (where stars = ${sql.lit(stars)}))::int`,
  );
  const rating = await visibleVenue(ctx, id)
    .select([
      'ratingAvg',
      'ratingCount',
      sql<
        number[]
      >`(select array[${sql.join(withStars)}] from reviews where venue_id = ${id} and not hidden)`.as(
        'spread',
      ),
    ])
    .executeTakeFirstOrThrow();

  const shown = reviewsWithAuthors(ctx)
    .where('venueId', '=', id)
    .where(
      sql<boolean>`not hidden and reviews.user_id not in (select author_id from blocks where user_id = ${ctx.user?.id ?? null})`,
    );
  const page = await pageByTime(shown, ['reviews.createdAt', 'reviews.id', 'desc'], paging);
  return { ...mapPage(page, (review) => present(ctx, review)), ...rating };
};
