import {
  isBookableDate,
  shiftDate,
  slotAvailability,
  type Endpoints,
  type SlotLoad,
  type SlotPlan,
} from '@partiu/contract';
import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { serviceDayAt, slotStart } from '../../venueTime';
import { visibleVenue } from '../venues/access';
import { heldTable } from './guestView';
import { readLoads } from './slotLoads';

type Plan = SlotPlan & { timeZone: string };

/** The columns of `venues` that `slotsOf` needs. */
export const planColumns = ['slots', 'slotCapacity', 'hours', 'closedDates', 'timeZone'] as const;

/** A day's slots on the venue's clock. `loads` are that day's. */
export const slotsOf = (venue: Plan, date: string, loads: SlotLoad[], now: Date) =>
  slotAvailability(venue, {
    date,
    loads,
    now,
    startOf: (slot) => slotStart(date, slot, venue.timeZone),
  });

/** Refuses a date outside the booking window, and gives the venue's today. */
export function checkDate({ now }: Context, venue: Plan, date?: string): string {
  const today = serviceDayAt(now, venue.timeZone);
  return isBookableDate(date ?? today, today) ? today : refuse('DATE_OUT_OF_RANGE');
}

const hasRoom = (slots: { available: boolean }[]) => slots.some(({ available }) => available);

async function nextDateWithRoom(
  ctx: Context,
  venue: Plan & { id: string },
  after: string,
  today: string,
) {
  const loads = await readLoads(ctx, venue.id).where('date', '>', after).execute();
  for (let date = shiftDate(after, 1); isBookableDate(date, today); date = shiftDate(date, 1)) {
    const ofDay = loads.filter((load) => load.date === date);
    if (hasRoom(slotsOf(venue, date, ofDay, ctx.now))) return date;
  }
  return null;
}

export const listSlots: Handler<Endpoints['listSlots']> = async (ctx, { id, date: asked }) => {
  const venue = await visibleVenue(ctx, id)
    .select(['id', ...planColumns])
    .executeTakeFirstOrThrow();
  const today = checkDate(ctx, venue, asked);
  const date = asked ?? today;
  const loads = await readLoads(ctx, id).where('date', '=', date).execute();
  const slots = slotsOf(venue, date, loads, ctx.now);
  const held =
    ctx.user &&
    (await heldTable(ctx, { userId: ctx.user.id, venueId: id, date }).executeTakeFirst());
  return {
    ...wholeList(slots),
    date,
    today,
    nextDate: hasRoom(slots) ? null : await nextDateWithRoom(ctx, venue, date, today),
    myReservationId: held && !held.overdue ? held.id : null,
  };
};
