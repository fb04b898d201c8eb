import { field, type Language } from '@partiu/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { startsAfter } from './conditions';
import { applyMove } from './moves';

const venueIsGone: Record<Language, string> = {
  'pt-BR': 'Não estamos mais atendendo pelo Partiu.',
  en: 'We no longer take reservations through Partiu.',
};

/** Before an account is deleted: frees its tables, and wipes what was written on any of them. */
export async function cancelGuestReservations(ctx: Context, userId: string): Promise<void> {
  const theirs = sql<boolean>`reservations.user_id = ${userId}`;
  await applyMove(ctx, 'expire', theirs);
  await applyMove(ctx, 'cancel', theirs);
  await ctx.db
    .updateTable('reservations')
    .set({ note: '', fullName: null, phone: null, reason: null })
    .where(theirs)
    .execute();
}

/** When a venue goes for good: ends its future tables, with a reason in each guest's language. */
export async function callOffVenueReservations(ctx: Context, venueId: string): Promise<void> {
  // First, so that nobody is invited to the places that this frees.
  await ctx.db.deleteFrom('waitlistEntries').where('venueId', '=', venueId).execute();
  // Read once: a guest who changes language between two passes would otherwise be in neither.
  const tables = await ctx.db
    .selectFrom('reservations')
    .leftJoin('users', 'users.id', 'userId')
    .select(['reservations.id', 'language'])
    .where('venueId', '=', venueId)
    .where(startsAfter(ctx.now))
    .execute();
  for (const language of field.languages) {
    const ids = tables
      .filter((table) => (table.language ?? 'pt-BR') === language)
      .map(({ id }) => id);
    await applyMove(ctx, 'callOff', sql`reservations.id = any(${ids})`, venueIsGone[language]);
  }
}
