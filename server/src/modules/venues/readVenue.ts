import { isOpenAt, serviceDayOf } from '@partiu/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { PublicContext } from '../../context';
import { toLocal } from '../../venueTime';
import { photoUrl } from '../photos/photoUrl';
import { callerRole, visibleVenue } from './access';

/** A venue as this caller may see it. */
export async function readVenue(ctx: PublicContext, id: string) {
  const isCallers = sql<boolean>`venue_id = venues.id and user_id = ${ctx.user?.id ?? null}`;
  const venue = await visibleVenue(ctx, id)
    .selectAll()
    .select((eb) => [
      callerRole(ctx, 'venues.id').as('role'),
      sql<boolean>`exists (select from favourites where ${isCallers})`.as('favourite'),
      sql<boolean>`exists (select from check_ins where ${isCallers})`.as('hasCheckedIn'),
      jsonObjectFrom(eb.selectFrom('reviews').select(['stars', 'comment']).where(isCallers)).as(
        'myReview',
      ),
    ])
    .executeTakeFirstOrThrow();

  const localNow = toLocal(ctx.now, venue.timeZone);
  return {
    ...venue,
    photos: venue.photoIds.map((photoId) => photoUrl(ctx, photoId, 'full')),
    suspended: venue.suspendedAt !== null,
    localNow,
    openNow: isOpenAt(venue, serviceDayOf(localNow), localNow.slice(11)),
    managerId: venue.role && venue.managerId,
  };
}
