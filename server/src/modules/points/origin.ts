import type { Position } from '@partiu/contract';
import type { NotNull } from 'kysely';
import type { UserContext } from '../../context';
import { refuse } from '../../refusal';

/** What "nearby" is measured from: the position given, or else the caller's active address. */
export async function originOf(
  { db, user }: UserContext,
  { lat, lng }: Partial<Position>,
): Promise<Position | undefined> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== lng) refuse('INVALID_INPUT', 'lat and lng go together.');
  return db
    .selectFrom('users')
    .innerJoin('addresses', 'addresses.id', 'users.activeAddressId')
    .select(['lat', 'lng'])
    .where('users.id', '=', user.id)
    .where('lat', 'is not', null)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .executeTakeFirst();
}
