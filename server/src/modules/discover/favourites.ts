import type { Endpoints } from '@partiu/contract';
import { mapPage, pageByTime } from '../../db/paging';
import type { Handler } from '../../module';
import { isVisible, visibleVenue } from '../venues/access';
import { cardColumn, presentCard } from './card';

/** A venue that is taken down stays a favourite, and shows again if it comes back. */
export const listFavourites: Handler<Endpoints['listFavourites']> = async (ctx, paging) => {
  const favourites = ctx.db
    .selectFrom('favourites')
    .innerJoin('venues', 'venues.id', 'favourites.venueId')
    .select(cardColumn)
    .where('favourites.userId', '=', ctx.user.id)
    .where(isVisible(ctx));
  const page = await pageByTime(
    favourites,
    ['favourites.createdAt', 'favourites.venueId', 'desc'],
    paging,
  );
  return mapPage(page, ({ card }) => presentCard(ctx, card));
};

export const addFavourite: Handler<Endpoints['addFavourite']> = async (ctx, { id }) => {
  await visibleVenue(ctx, id).select('id').executeTakeFirstOrThrow();
  await ctx.db
    .insertInto('favourites')
    .values({ userId: ctx.user.id, venueId: id, createdAt: ctx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};

export const removeFavourite: Handler<Endpoints['removeFavourite']> = async (
  { db, user },
  { id },
) => {
  await db
    .deleteFrom('favourites')
    .where('userId', '=', user.id)
    .where('venueId', '=', id)
    .execute();
};
