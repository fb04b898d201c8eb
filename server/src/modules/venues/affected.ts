import { offeredSlots } from '@partiu/contract';
import type { Context } from '../../context';
import type { Row } from '../../db/database';
import { serviceDayAt, slotStart } from '../../venueTime';

type VenueRow = Row<'venues'>;
type Located = Pick<VenueRow, 'id' | 'timeZone'>;

const total = (counts: number[]) => counts.reduce((sum, count) => sum + count, 0);

const bookedSlots = ({ db, now }: Context, venue: Located) =>
  db
    .selectFrom('reservations')
    .select((eb) => ['date', 'slot', 'startsAt', eb.fn.countAll<number>().as('booked')])
    .where('venueId', '=', venue.id)
    .where('date', '>=', serviceDayAt(now, venue.timeZone))
    .where('startsAt', '>', now)
    .where('status', 'in', ['pending', 'approved'])
    .groupBy(['date', 'slot', 'startsAt'])
    .execute();

const openLists = ({ db, now }: Context, venue: Located) =>
  db
    .selectFrom('events')
    .select(['date', 'confirmedCount'])
    .where('venueId', '=', venue.id)
    .where('startsAt', '>', now)
    .where('cancelledAt', 'is', null)
    .execute();

/** Every future table and place on a list that guests hold at a venue. */
export const countHeld = async (ctx: Context, venue: Located) => ({
  reservations: total((await bookedSlots(ctx, venue)).map(({ booked }) => booked)),
  listPlaces: total((await openLists(ctx, venue)).map(({ confirmedCount }) => confirmedCount)),
});

type BookedSlot = Awaited<ReturnType<typeof bookedSlots>>[number];

function tablesPastOffer(venue: VenueRow, { date, slot, startsAt, booked }: BookedSlot): number {
  const isOffered =
    offeredSlots(venue, date).includes(slot) &&
    slotStart(date, slot, venue.timeZone).getTime() === startsAt.getTime();
  return Math.max(0, booked - (isOffered ? venue.slotCapacity : 0));
}

/** What guests hold that the venue offered before an edit and does not after it. They keep all of it. */
export async function countAffected(ctx: Context, before: VenueRow, after: VenueRow) {
  if (before.published && !after.published) return countHeld(ctx, before);
  const tables = (await bookedSlots(ctx, before)).map((slot) =>
    Math.max(0, tablesPastOffer(after, slot) - tablesPastOffer(before, slot)),
  );
  const places = (await openLists(ctx, before))
    .filter(({ date }) => after.closedDates.includes(date) && !before.closedDates.includes(date))
    .map(({ confirmedCount }) => confirmedCount);
  return { reservations: total(tables), listPlaces: total(places) };
}
