import type { Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context, UserContext } from '../../context';
import { sendWithNext } from '../../db/transaction';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';

export async function readProfile({ db }: Context, userId: string) {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .select((eb) => [
      jsonObjectFrom(
        eb.selectFrom('addresses').selectAll().whereRef('id', '=', 'users.activeAddressId'),
      ).as('activeAddress'),
      jsonArrayFrom(
        eb
          .selectFrom('venueRoles')
          .innerJoin('venues', 'venues.id', 'venueId')
          .select(['venues.id', 'name', 'role'])
          .where('userId', '=', userId)
          .orderBy('venues.id'),
      ).as('venues'),
      // A badge needs no more than "99+", and a busy venue's owner can have thousands.
      sql<number>`(select count(*) from (select from notifications where user_id = ${userId} and not read limit 100) as unread)`.as(
        'unreadNotifications',
      ),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    activeAddress: user.activeAddress && { ...user.activeAddress, userId },
    suspended: user.suspendedAt !== null,
  };
}

export async function activateAddress(
  { db, user }: UserContext,
  addressId: string | null,
): Promise<void> {
  if (addressId) {
    const { lat } = await db
      .selectFrom('addresses')
      .select('lat')
      .where('id', '=', addressId)
      .where('userId', '=', user.id)
      .executeTakeFirstOrThrow();
    if (lat === null) refuse('ADDRESS_WITHOUT_POSITION');
  }
  await db
    .updateTable('users')
    .set({ activeAddressId: addressId })
    .where('id', '=', user.id)
    .execute();
}

export const updateMe: Handler<Endpoints['updateMe']> = async (
  ctx,
  { acceptTerms, activeAddressId, ...changes },
) => {
  if (activeAddressId !== undefined) await activateAddress(ctx, activeAddressId);
  await ctx.db
    .updateTable('users')
    .set({
      ...changes,
      termsAcceptedAt: sql`coalesce(terms_accepted_at, ${acceptTerms ? ctx.now : null})`,
    })
    .where('id', '=', ctx.user.id)
    .execute();
  return readProfile(ctx, ctx.user.id);
};

/** Keeps the name and phone given with a booking or a list, so that the next form can offer them. */
export async function rememberContact(
  { db, user }: UserContext,
  { fullName, phone }: { fullName?: string | null; phone?: string | null },
): Promise<void> {
  if (fullName === undefined && phone === undefined) return;
  await sendWithNext(
    db,
    db.updateTable('users').set({ fullName, phone }).where('id', '=', user.id).compile(),
  );
}
