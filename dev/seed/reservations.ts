import { HOUR_MS, MINUTE_MS, serviceDayOf, shiftDate } from '@partiu/contract';
import { slotStart } from '@partiu/server/venueTime';
import type { Stage } from '../server/stage';
import type { Actor, Cast, SeedStep } from './cast';
import { cycle } from './random';
import { writeHistory } from './reservationHistory';

type House = Cast['venues'][number];

const dayAt = (venue: House, daysAhead: number) =>
  shiftDate(serviceDayOf(venue.localNow), daysAhead);

/** The guest's tickets, in the order in which they were asked for. None blocks a booking nearby tonight. */
const tickets = [
  { venue: 3, day: -16, slot: '20:00', partySize: 4, fate: 'arrived' },
  { venue: 4, day: -11, slot: '21:30', partySize: 2, fate: 'expired' },
  { venue: 6, day: -8, slot: '20:30', partySize: 3, fate: 'calledOff' },
  { venue: 12, day: -5, slot: '22:00', partySize: 2, fate: 'cancelled' },
  { venue: 2, day: -3, slot: '19:30', partySize: 2, fate: 'arrived' },
  { venue: 7, day: 9, slot: '13:00', partySize: 12, fate: 'declined' },
  { venue: 14, day: 6, slot: '00:30', partySize: 3, fate: 'approved' },
  { venue: 2, day: 1, slot: '20:00', partySize: 2, fate: 'approved', note: 'No balcão, se der.' },
  { venue: 3, day: 2, slot: '21:00', partySize: 6, fate: 'pending', note: 'É aniversário!' },
] as const;

const requests = [
  { venue: 0, day: 2, partySize: 10, note: 'Despedida de uma amiga. Dá para juntar as mesas?' },
  { venue: 1, day: 1, partySize: 5, note: 'Duas crianças.' },
  { venue: 0, day: 1, partySize: 4 },
  { venue: 0, day: 0, partySize: 6, note: 'Perto da roda de samba, por favor.' },
  { venue: 0, day: 0, partySize: 2 },
];

async function giveTickets({ clock, sweep }: Stage, { guest, venues }: Cast, now: number) {
  for (const [index, { venue: place, day, fate, ...table }] of tickets.entries()) {
    const venue = cycle(venues, place);
    const date = dayAt(venue, day);
    const start = slotStart(date, table.slot, venue.timeZone).getTime();
    clock.set(Math.min(start, now) - (tickets.length - index) * HOUR_MS);
    const { id } = await guest.createReservation({ venueId: venue.id, date, ...table });
    clock.advance(12 * MINUTE_MS);

    if (fate === 'approved' || fate === 'arrived' || fate === 'calledOff')
      await venue.owner.moveReservation({ id, status: 'approved' });
    if (fate === 'declined')
      await venue.owner.moveReservation({
        id,
        status: fate,
        reason: 'O salão está fechado para um casamento. Que tal à noite?',
      });
    if (fate === 'calledOff')
      await venue.owner.callOffBooking({ id, reason: 'Ficamos sem luz no quarteirão. Desculpa!' });
    if (fate === 'cancelled') await guest.moveReservation({ id, status: fate });

    if (fate === 'arrived' || fate === 'expired') clock.set(start);
    if (fate === 'arrived') await venue.owner.setAttendance({ id, attendance: fate });
    if (fate === 'expired') await sweep();
  }
}

/** Asks for the first free slot from 21:00, on the next day if this one has none left. */
async function askForTable(
  who: Actor,
  venue: House,
  day: number,
  table: { partySize: number },
  now: number,
): Promise<unknown> {
  const date = dayAt(venue, day);
  const { items } = await who.listSlots({ id: venue.id, date });
  const from = Math.max(slotStart(date, '21:00', venue.timeZone).getTime(), now + 2 * HOUR_MS);
  const free = items.find(({ available, startsAt }) => available && Date.parse(startsAt) >= from);
  return free
    ? who.createReservation({ venueId: venue.id, date, slot: free.slot, ...table })
    : askForTable(who, venue, day + 1, table, now);
}

async function waitForFullSlot({ guest, venues, regulars }: Cast) {
  const venue = cycle(venues, 12);
  const table = { date: dayAt(venue, 3), slot: '21:00', partySize: 2 };
  for (const { user } of regulars.slice(0, venue.slotCapacity))
    await venue.owner.createBooking({
      id: venue.id,
      ...table,
      source: 'phone',
      fullName: user.displayName,
    });
  await guest.joinWaitlist({ venueId: venue.id, ...table });
}

export const seedReservations: SeedStep = async (stage, cast) => {
  const { venues, regulars } = cast;
  const now = stage.clock.now().getTime();
  // Those who ask below stay out of the history, which might already give them a table that day.
  const others = regulars.slice(requests.length).map(({ user }) => user.id);
  await writeHistory(stage, cycle(venues, 0), others);
  await waitForFullSlot(cast);
  await giveTickets(stage, cast, now);
  for (const [index, { venue, day, ...table }] of requests.entries()) {
    stage.clock.set(now - (requests.length - index) * 7 * MINUTE_MS);
    await askForTable(cycle(regulars, index), cycle(venues, venue), day, table, now);
  }
};
