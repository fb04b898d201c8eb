import {
  BOOKING_NOTICE_MS,
  compareSlots,
  isBookableDate,
  isOpenAt,
  MINUTE_MS,
  minutesIntoServiceDay,
  serviceDayOf,
  type SlotLoad,
} from '@partiu/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { serviceDayAt, toLocal } from '../../venueTime';
import { planColumns, slotsOf } from '../reservations/slots';
import type { Found } from './nearest';
import { mayBeOpen, mayHaveSlot } from './weekCells';

const AROUND_MINUTES = 60;
const SLOTS_ON_CARD = 3;

export interface Table {
  date: string;
  time: string;
  partySize: number;
}

/** The part of a search that depends on each venue's clock. SQL narrows it; the contract's rules decide. */
export interface Wish {
  openNow?: boolean;
  table?: Table;
}

type Candidate = Found<(typeof planColumns)[number]>;

function clockAt(instant: Date, zone: string) {
  const local = toLocal(instant, zone);
  return [serviceDayOf(local), local.slice(11)] as const;
}

function mayHaveTable({ date, time }: Table, now: Date, zone: string) {
  const firstMinute = Math.ceil((now.getTime() + BOOKING_NOTICE_MS) / MINUTE_MS);
  const [firstDate, firstTime] = clockAt(new Date(firstMinute * MINUTE_MS), zone);
  if (date < firstDate || !isBookableDate(date, serviceDayAt(now, zone))) return sql`false`;
  const wanted = minutesIntoServiceDay(time);
  const earliest = date === firstDate ? minutesIntoServiceDay(firstTime) : 0;
  return mayHaveSlot(date, Math.max(earliest, wanted - AROUND_MINUTES), wanted + AROUND_MINUTES);
}

/** Conditions on `listings` that keep every match. The few venues outside `zone` are all kept. */
export function narrowTo({ openNow, table }: Wish, now: Date, zone: string) {
  const byClock = [
    ...(openNow ? [mayBeOpen(...clockAt(now, zone))] : []),
    ...(table ? [mayHaveTable(table, now, zone)] : []),
  ];
  return [
    ...(table ? [sql`max_party >= ${table.partySize}`] : []),
    sql`(${sql.join(byClock, sql` and `)} or time_zone <> ${zone})`,
  ];
}

function freeSlotsAround({ date, time }: Table, venue: Candidate, loads: SlotLoad[], now: Date) {
  if (!isBookableDate(date, serviceDayAt(now, venue.timeZone))) return [];
  const gap = (slot: string) => Math.abs(minutesIntoServiceDay(slot) - minutesIntoServiceDay(time));
  const slots = venue.slots.filter((slot) => gap(slot) <= AROUND_MINUTES);
  return slotsOf({ ...venue, slots }, date, loads, now)
    .flatMap(({ slot, available }) => (available ? [slot] : []))
    .sort((a, b) => gap(a) - gap(b))
    .slice(0, SLOTS_ON_CARD)
    .sort(compareSlots);
}

async function loadsByVenue({ db }: Context, venues: Candidate[], date: string) {
  const { rows } = await sql<{ venueId: string; loads: SlotLoad[] }>`
    select venue_id, json_agg(json_build_object('slot', slot, 'booked', booked, 'closed', closed)) as loads
    from slot_loads where venue_id = any(${venues.map(({ id }) => id)}) and date = ${date}
    group by venue_id
  `.execute(db);
  return new Map(rows.map(({ venueId, loads }) => [venueId, loads]));
}

/** The candidates that truly match, with their free slots when a table was asked for. */
export async function grant<T extends Candidate>(
  ctx: Context,
  { openNow, table }: Wish,
  candidates: T[],
): Promise<(T & { freeSlots?: string[] })[]> {
  const open = candidates.filter(
    (venue) => !openNow || isOpenAt(venue, ...clockAt(ctx.now, venue.timeZone)),
  );
  if (!table || open.length === 0) return open;
  const loads = await loadsByVenue(ctx, open, table.date);
  return open
    .map((venue) => ({
      ...venue,
      freeSlots: freeSlotsAround(table, venue, loads.get(venue.id) ?? [], ctx.now),
    }))
    .filter(({ freeSlots }) => freeSlots.length > 0);
}
