import type { Crowd } from '@partiu/contract';
import type { StaffContext } from '../../context';

/** Sets the level, and adds it to the history behind "usual crowd". Repeating a level renews it. */
export async function reportCrowd({ db, now, venueId }: StaffContext, crowd: Crowd): Promise<void> {
  await db
    .updateTable('venues')
    .set({ crowd, crowdUpdatedAt: now })
    .where('id', '=', venueId)
    .execute();
  await db
    .insertInto('crowdReports')
    .values({ venueId, at: now, crowd })
    .onConflict((conflict) => conflict.columns(['venueId', 'at']).doUpdateSet({ crowd }))
    .execute();
}
