import type { Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import type { Row } from '../../db/database';
import { wholeList } from '../../db/paging';
import type { Handler } from '../../module';
import { optionalPhotoUrl } from '../photos/photoUrl';
import { visibleVenue } from '../venues/access';

export const presentItem = (ctx: Context, item: Row<'menuItems'>) => ({
  ...item,
  photo: optionalPhotoUrl(ctx, item.photoId, 'full'),
});

export const getMenu: Handler<Endpoints['getMenu']> = async (ctx, { id: venueId }) => {
  const { sections } = await visibleVenue(ctx, venueId)
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('menuSections')
          .select(['id', 'name', 'order'])
          .where('venueId', '=', venueId)
          .orderBy('order'),
      ).as('sections'),
    )
    .executeTakeFirstOrThrow();
  const items = await ctx.db
    .selectFrom('menuItems')
    .selectAll()
    .where('sectionId', '=', sql<string>`any(${sections.map(({ id }) => id)})`)
    .orderBy('order')
    .execute();

  return wholeList(
    sections.map((section) => ({
      ...section,
      venueId,
      items: items
        .filter((item) => item.sectionId === section.id)
        .map((item) => presentItem(ctx, item)),
    })),
  );
};
