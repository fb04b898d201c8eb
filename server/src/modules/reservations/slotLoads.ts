import { sql, type Expression } from 'kysely';
import type { Asker, Context } from '../../context';
import { sendWithNext } from '../../db/transaction';

export interface SlotKey {
  venueId: string;
  date: string;
  slot: string;
}

export const readLoads = ({ db }: Asker, venueId: string | Expression<string>) =>
  db
    .selectFrom('slotLoads')
    .select(['date', 'slot', 'booked', 'closed'])
    .where('venueId', '=', venueId);

/**
 * The guard against overbooking. Everyone who wants the slot queues on this one row until the
 * holder commits, so call it last: it then travels with the commit, which fails if the slot is full.
 */
export async function takePlace(
  { db }: Context,
  { venueId, date, slot }: SlotKey,
  { capacity, evenIfClosed = false }: { capacity: number; evenIfClosed?: boolean },
): Promise<void> {
  const guard = sql`
    insert into slot_loads as load (venue_id, date, slot, booked) values (${venueId}, ${date}, ${slot}, 1)
    on conflict (venue_id, date, slot) do update set booked = load.booked + 1
      where case when load.booked < ${capacity} and (not load.closed or ${evenIfClosed}) then true else refuse('SLOT_FULL') end
  `;
  await sendWithNext(db, guard.compile(db));
}

export async function releasePlaces({ db }: Context, reservationIds: string[]): Promise<void> {
  await sql`
    update slot_loads as load set booked = booked - freed.places
    from (
      select venue_id, date, slot, count(*) as places from reservations
      where id = any(${reservationIds}) group by venue_id, date, slot
    ) as freed
    where (load.venue_id, load.date, load.slot) = (freed.venue_id, freed.date, freed.slot)
  `.execute(db);
}
