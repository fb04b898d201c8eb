import { DAY_MS } from '@partiu/contract';
import { sql } from 'kysely';
import type { Sweep } from '../../module';

const BATCH = 200;

export const nextUseCheck = (now: Date) => new Date(now.getTime() + 30 * DAY_MS);

/** Looks at each photo once a month, and deletes it if no venue, dish or event shows it. */
export const forgetUnusedPhotos: Sweep = async ({ db, now }) => {
  // Whoever puts a photo to use holds a lock on it, so the next statement sees every use of these.
  const due = await db
    .selectFrom('photos')
    .select('id')
    .where('checkUseAt', '<=', now)
    .orderBy('checkUseAt')
    .limit(BATCH)
    .forUpdate()
    .skipLocked()
    .execute();
  if (due.length === 0) return 0;

  const isDue = sql<boolean>`photos.id = any(${due.map(({ id }) => id)})`;
  await sql`
    delete from photos where ${isDue}
      and not exists (select from venues where manager_id = uploader_id and photos.id = any(photo_ids))
      and not exists (select from menu_items where photo_id = photos.id)
      and not exists (select from events where poster_id = photos.id)
  `.execute(db);
  await db
    .updateTable('photos')
    .set({ checkUseAt: nextUseCheck(now) })
    .where(isDue)
    .execute();
  return due.length;
};
