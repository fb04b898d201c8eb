import type { Endpoint, VenueRole } from '@partiu/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Asker, Context, PublicContext } from '../../context';
import { refuse } from '../../refusal';

const venueIn = (table: string) => (id: string) =>
  sql`select venue_id from ${sql.table(table)} where id = ${id}`;

/** From the first segment of a path to the venue that its `:id` belongs to. */
const venueOf: Record<string, (id: string) => RawBuilder<unknown>> = {
  venues: (id) => sql`select id as venue_id from venues where id = ${id}`,
  challenges: venueIn('challenges'),
  events: venueIn('events'),
  reservations: venueIn('reservations'),
  reviews: venueIn('reviews'),
  rewards: venueIn('rewards'),
  staff: venueIn('staff'),
  'menu-sections': venueIn('menuSections'),
  'menu-items': (id) =>
    sql`select venue_id from menu_sections where id = (select section_id from menu_items where id = ${id})`,
  rsvps: (id) =>
    sql`select venue_id from events where id = (select event_id from rsvps where id = ${id})`,
};

/** SQL for the caller's role at the venue whose id is in `column`. 'owner' sorts after 'host', so it wins. */
export const callerRole = ({ user }: Asker, column: string) =>
  sql<VenueRole | null>`(
    select max(role) from venue_roles as roles where roles.venue_id = ${sql.ref(column)} and roles.user_id = ${user?.id ?? null}
  )`;

/** The check behind every `staff` and `owner` endpoint. */
export async function requireRole(ctx: PublicContext, { path, access }: Endpoint, id?: string) {
  const findVenue = venueOf[path.split('/')[1] ?? ''];
  if (!findVenue || !id) throw new Error(`No way from ${path} to a venue.`);
  const { rows } = await sql<{ venueId: string; role: VenueRole | null }>`
    select venue_id, ${callerRole(ctx, 'record.venueId')} as role from (${findVenue(id)}) as record
  `.execute(ctx.db);
  const { venueId, role } = rows[0] ?? refuse('NOT_FOUND');
  if (!role || (access === 'owner' && role !== 'owner')) refuse('FORBIDDEN');
  return { venueId, role };
}

/** A condition on `venues`: it is listed, or the caller works there or still holds something there. */
export function isVisible(ctx: Asker) {
  const { user, now } = ctx;
  if (!user) return sql<boolean>`venues.listed`;
  const notOver = sql`starts_at > ${now}::timestamptz - interval '6 hours'`;
  return sql<boolean>`(
    venues.listed or ${callerRole(ctx, 'venues.id')} is not null or venues.id in (
      select venue_id from reservations where user_id = ${user.id} and status in ('pending', 'approved') and ${notOver}
      union all
      select venue_id from rsvps join events on events.id = event_id where user_id = ${user.id} and ${notOver}
      union all
      select venue_id from redemptions where user_id = ${user.id} and status = 'issued' and expires_at > ${now}
    )
  )`;
}

/** Starts a query on one venue, which finds nothing if the caller may not see it. */
export const visibleVenue = (ctx: PublicContext, id: string) =>
  ctx.db.selectFrom('venues').where('venues.id', '=', id).where(isVisible(ctx));

/** Everyone who works at a venue, as recipients for `notify`. */
export const staffOf = ({ db }: Context, venueId: string) =>
  db.selectFrom('venueRoles').select('userId').where('venueId', '=', venueId);
