import { compareSlots, holdsPlace, offeredSlots, type Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import type { StaffContext } from '../../context';
import { wholeList } from '../../db/paging';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { serviceDayAt, slotStart } from '../../venueTime';
import { readLoads } from '../reservations/slotLoads';
import { checkDate, planColumns } from '../reservations/slots';
import { tellWaitingForSlots } from '../waitlist/notifyWaiting';
import { bookingsOfDay } from './bookings';

export const selectPlan = ({ db, venueId }: StaffContext) =>
  db.selectFrom('venues').select(planColumns).where('id', '=', venueId);

export const getDayBook: Handler<Endpoints['getDayBook']> = async (ctx, { id, date: asked }) => {
  const venue = await selectPlan(ctx).executeTakeFirstOrThrow();
  const today = serviceDayAt(ctx.now, venue.timeZone);
  const date = asked ?? today;
  const bookings = await bookingsOfDay(ctx, date);
  const loads = await readLoads(ctx, id).where('date', '=', date).execute();

  const offered = offeredSlots(venue, date);
  const slots = [...new Set([...offered, ...bookings.map(({ slot }) => slot)])]
    .sort(compareSlots)
    .map((slot) => ({
      slot,
      startsAt: slotStart(date, slot, venue.timeZone),
      // From the rows, since the stored count keeps an overdue request until the sweep.
      booked: bookings.filter((row) => row.slot === slot && holdsPlace(row.status)).length,
      closed: loads.some((load) => load.slot === slot && load.closed),
      offered: offered.includes(slot),
    }));
  return { ...wholeList(bookings), date, today, slotCapacity: venue.slotCapacity, slots };
};

export const setSlotsClosed: Handler<Endpoints['setSlotsClosed']> = async (
  ctx,
  { id, date, slot: only, closed },
) => {
  const venue = await selectPlan(ctx).executeTakeFirstOrThrow();
  checkDate(ctx, venue, date);
  const slots = offeredSlots(venue, date).filter((slot) =>
    only ? slot === only : slotStart(date, slot, venue.timeZone) > ctx.now,
  );
  if (only && slots.length === 0) refuse('SLOT_NOT_OFFERED');

  await sql`
    insert into slot_loads (venue_id, date, slot, closed)
    select ${id}, ${date}, slot, ${closed} from unnest(${slots}::text[]) as slot
    on conflict (venue_id, date, slot) do update set closed = excluded.closed
  `.execute(ctx.db);
  const keys = slots.map((slot) => ({ venueId: id, date, slot }));
  if (!closed) await tellWaitingForSlots(ctx, keys);
  return getDayBook(ctx, { id, date });
};
