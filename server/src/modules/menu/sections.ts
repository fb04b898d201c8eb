import { limits, type Endpoints } from '@partiu/contract';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { closeGap, place, sectionsOf } from './ordering';

export const createMenuSection: Handler<Endpoints['createMenuSection']> = async (
  { db, venueId },
  { name, order },
) => {
  const { count } = await db
    .selectFrom('menuSections')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('venueId', '=', venueId)
    .executeTakeFirstOrThrow();
  if (count >= limits.menuSections)
    refuse('LIMIT_REACHED', `A menu has at most ${limits.menuSections} sections.`);

  const section = await db
    .insertInto('menuSections')
    .values({ venueId, name, order: count })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...section, order: await place(db, sectionsOf(venueId), section.id, order) };
};

export const updateMenuSection: Handler<Endpoints['updateMenuSection']> = async (
  { db, venueId },
  { id, name, order },
) => {
  if (order !== undefined) await place(db, sectionsOf(venueId), id, order);
  if (name) await db.updateTable('menuSections').set({ name }).where('id', '=', id).execute();
  return db.selectFrom('menuSections').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
};

export const deleteMenuSection: Handler<Endpoints['deleteMenuSection']> = async (
  { db, venueId },
  { id },
) => {
  await db.deleteFrom('menuSections').where('id', '=', id).execute();
  await closeGap(db, sectionsOf(venueId));
};
