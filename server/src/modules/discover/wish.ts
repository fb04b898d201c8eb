import {
  BOOKING_NOTICE_MS,
  compareSlots,
  isBookableDate,
  isOpenAt,
  MINUTE_MS,
  minutesIntoServiceDay,
  serviceDayOf,
} from '@partiu/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { serviceDayAt, toLocal } from '../../venueTime';
import { readLoads } from '../reservations/slotLoads';
import { planColumns, slotsOf } from '../reservations/slots';
import { cardColumn } from './card';
import { allOf, opaque, type Filter } from './filter';
import type { Ranked, RankedCard } from './nearest';
import { mayBeOpen, mayHaveSlot } from './weekCells';
import type { Zones } from './zoneAround';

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

export type Granted = RankedCard & { freeSlots?: string[] };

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

/** Tightens a filter without losing a match. The few venues outside the usual zone are all kept. */
export function narrowTo(
  { indexed = [], conditions = [] }: Filter,
  { openNow, table }: Wish,
  now: Date,
  { zone, mixed }: Zones,
): Filter {
  const byClock = [
    ...(openNow ? [mayBeOpen(...clockAt(now, zone))] : []),
    ...(table ? [mayHaveTable(table, now, zone)] : []),
  ];
  const bySize = table ? [sql`max_party >= ${opaque(table.partySize, 'int')}`] : [];
  const orOtherZone = sql`(${allOf(byClock)} or time_zone <> ${zone})`;
  return mixed
    ? { indexed: [...indexed, ...bySize], conditions: [...conditions, orOtherZone] }
    : { indexed: [...indexed, ...bySize, ...byClock], conditions };
}

function readPlans(ctx: Context, candidates: Ranked[], table?: Table) {
  const ofDay = readLoads(ctx, sql.ref<string>('venues.id')).where(
    'date',
    '=',
    table?.date ?? null,
  );
  return ctx.db
    .selectFrom('venues')
    .select(['id', cardColumn, ...planColumns, jsonArrayFrom(ofDay).as('loads')])
    .where(sql<boolean>`listed and id = any(${candidates.map(({ id }) => id)})`)
    .execute();
}

type Plan = Awaited<ReturnType<typeof readPlans>>[number];

function freeSlotsAround({ date, time }: Table, venue: Plan, now: Date) {
  if (!isBookableDate(date, serviceDayAt(now, venue.timeZone))) return [];
  const gap = (slot: string) => Math.abs(minutesIntoServiceDay(slot) - minutesIntoServiceDay(time));
  const slots = venue.slots.filter((slot) => gap(slot) <= AROUND_MINUTES);
  return slotsOf({ ...venue, slots }, date, venue.loads, now)
    .flatMap(({ slot, available }) => (available ? [slot] : []))
    .sort((a, b) => gap(a) - gap(b))
    .slice(0, SLOTS_ON_CARD)
    .sort(compareSlots);
}

/** The candidates that truly match, with their free slots when a table was asked for. */
export async function grant(
  ctx: Context,
  { openNow, table }: Wish,
  candidates: Ranked[],
): Promise<Granted[]> {
  if (candidates.length === 0) return [];
  const venues = await readPlans(ctx, candidates, table);
  const venueById = new Map(venues.map((venue) => [venue.id, venue]));

  return candidates.flatMap(({ id, chord }) => {
    const venue = venueById.get(id);
    if (!venue || (openNow && !isOpenAt(venue, ...clockAt(ctx.now, venue.timeZone)))) return [];
    const freeSlots = table && freeSlotsAround(table, venue, ctx.now);
    return freeSlots?.length === 0 ? [] : { id, chord, card: venue.card, freeSlots };
  });
}
