import { limits, type Endpoints } from '@partiu/contract';
import type { StaffContext } from '../../context';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { ownPhotoId } from '../photos/ownPhotos';
import { closeGap, itemsOf, place } from './ordering';
import { presentItem } from './readMenu';

const ownSections = ({ db, venueId }: StaffContext) =>
  db.selectFrom('menuSections').select('id').where('venueId', '=', venueId);

export const createMenuItem: Handler<Endpoints['createMenuItem']> = async (
  ctx,
  { id: sectionId, photo, order, ...fields },
) => {
  const { db } = ctx;
  const { count } = await db
    .selectFrom('menuItems')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('sectionId', 'in', ownSections(ctx))
    .executeTakeFirstOrThrow();
  if (count >= limits.menuItems)
    refuse('LIMIT_REACHED', `A menu has at most ${limits.menuItems} items.`);

  const item = await db
    .insertInto('menuItems')
    .values({ ...fields, sectionId, photoId: await ownPhotoId(ctx, photo), order: count })
    .returningAll()
    .executeTakeFirstOrThrow();
  return presentItem(ctx, { ...item, order: await place(db, itemsOf(sectionId), item.id, order) });
};

export const updateMenuItem: Handler<Endpoints['updateMenuItem']> = async (
  ctx,
  { id, photo, order, ...fields },
) => {
  const { db } = ctx;
  const before = await db
    .selectFrom('menuItems')
    .select('sectionId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const sectionId = fields.sectionId ?? before.sectionId;
  const changesSection = sectionId !== before.sectionId;
  // Another venue's section is as good as none.
  if (changesSection) await ownSections(ctx).where('id', '=', sectionId).executeTakeFirstOrThrow();

  const item = await db
    .updateTable('menuItems')
    .set({ ...fields, sectionId, photoId: await ownPhotoId(ctx, photo) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (changesSection) await closeGap(db, itemsOf(before.sectionId));
  if (changesSection || order !== undefined)
    item.order = await place(db, itemsOf(sectionId), id, order);
  return presentItem(ctx, item);
};

export const deleteMenuItem: Handler<Endpoints['deleteMenuItem']> = async ({ db }, { id }) => {
  const { sectionId } = await db
    .deleteFrom('menuItems')
    .where('id', '=', id)
    .returning('sectionId')
    .executeTakeFirstOrThrow();
  await closeGap(db, itemsOf(sectionId));
};
