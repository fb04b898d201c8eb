import { sql } from 'kysely';
import type { Db } from '../../db/database';

/** The rows that share one numbering: a venue's sections, or a section's items. */
interface Siblings {
  table: 'menuSections' | 'menuItems';
  parentColumn: 'venueId' | 'sectionId';
  parentId: string;
}

export const sectionsOf = (venueId: string): Siblings => ({
  table: 'menuSections',
  parentColumn: 'venueId',
  parentId: venueId,
});

export const itemsOf = (sectionId: string): Siblings => ({
  table: 'menuItems',
  parentColumn: 'sectionId',
  parentId: sectionId,
});

// Only the owner edits a menu, and an account writes one thing at a time, so none of this needs a lock.

async function idsInOrder(db: Db, { table, parentColumn, parentId }: Siblings) {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where(sql.ref(parentColumn), '=', parentId)
    .orderBy('order')
    .execute();
  return rows.map(({ id }) => id);
}

async function number(db: Db, { table }: Siblings, ids: string[]): Promise<void> {
  await sql`
    update ${sql.table(table)} as sibling set "order" = wanted.place - 1
    from unnest(${ids}::uuid[]) with ordinality as wanted (id, place)
    where sibling.id = wanted.id and sibling."order" <> wanted.place - 1
  `.execute(db);
}

/** Moves a row to a place among its siblings, the last by default, and gives the place that it got. */
export async function place(
  db: Db,
  siblings: Siblings,
  id: string,
  wanted = Infinity,
): Promise<number> {
  const ids = (await idsInOrder(db, siblings)).filter((other) => other !== id);
  const order = Math.min(wanted, ids.length);
  ids.splice(order, 0, id);
  await number(db, siblings, ids);
  return order;
}

export const closeGap = async (db: Db, siblings: Siblings) =>
  number(db, siblings, await idsInOrder(db, siblings));
