import type { UserContext } from '../../context';

/** A handler that deletes one of the caller's own rows. Anyone else's is not found. */
export const deleteOwn =
  (table: 'addresses' | 'blocks' | 'waitlistEntries') =>
  async ({ db, user }: UserContext, { id }: { id: string }): Promise<void> => {
    await db
      .deleteFrom(table)
      .where('id', '=', id)
      .where('userId', '=', user.id)
      .returning('id')
      .executeTakeFirstOrThrow();
  };
