import {
  MINUTE_MS,
  minutesIntoServiceDay,
  offeredSlots,
  shiftDate,
  weekdayOf,
  type Venue,
} from '@partiu/contract';
import type { Tables } from '@partiu/server/db/database';
import { serviceDayAt, slotStart } from '@partiu/server/venueTime';
import type { Insertable } from 'kysely';
import type { Stage } from '../server/stage';
import { ownerNames, regularNames } from './data/people';
import { cycle, seededRandom, type Random } from './random';

// Written straight to the tables: through the API, each row would notify and mail the staff.

type Row = Insertable<Tables['reservations']>;

const WEEKS = 8;
const PATRONS = 900;
const TONIGHT = 150;
const ROWS_PER_INSERT = 1000;
const tablesOn = { mon: 9, tue: 12, wed: 18, thu: 28, fri: 52, sat: 58, sun: 24 };

const notes = [
  'Aniversário! Podemos levar bolo?',
  'Mesa na calçada, se der.',
  'Precisamos de um cadeirão.',
  'Perto da TV, por causa do jogo.',
  'Uma pessoa é cadeirante.',
  'Vamos com um cachorro pequeno.',
  'Happy hour da firma, contas separadas.',
  'Talvez a gente atrase uns 10 minutos.',
];

const firstNames = [...regularNames, ...ownerNames].map((name) => name.split(' ')[0]);
const surnames = regularNames.map((name) => name.split(' ').at(-1));
const nameOf = (n: number) =>
  `${cycle(firstNames, n)} ${cycle(surnames, n * 7 + 3 + Math.floor(n / firstNames.length))}`;

/** One night's slots, one for each table: most around 21:00, some at lunch, none past capacity. */
function drawSlots(random: Random, venue: Venue, date: string, tables: number) {
  const near = (slot: string, peak: string, minutes: number) =>
    Math.exp(-(((minutesIntoServiceDay(slot) - minutesIntoServiceDay(peak)) / minutes) ** 2));
  const slots = offeredSlots(venue, date);
  const drawn: string[] = [];
  while (drawn.length < tables) {
    const slot = random.pick(slots);
    const demand = near(slot, '21:00', 100) + near(slot, '13:00', 60) / 5 + 0.03;
    const hasRoom = drawn.filter((taken) => taken === slot).length < venue.slotCapacity;
    if (hasRoom && random.chance(demand)) drawn.push(slot);
  }
  return drawn;
}

/** How a table came about and ended. Over the weeks the house answers faster and has fewer no-shows. */
function drawStory(random: Random, startsAt: Date, now: Date, weeksAgo: number, byPhone: boolean) {
  const answerMinutes = random.between(2, 12 + weeksAgo * 7);
  const notice = answerMinutes + random.between(45, 2 * 24 * 60);
  const createdAt = new Date(Math.min(startsAt.getTime(), now.getTime()) - notice * MINUTE_MS);
  const updatedAt = new Date(createdAt.getTime() + answerMinutes * MINUTE_MS);
  const times = { createdAt, updatedAt, answeredAt: byPhone ? null : updatedAt };

  if (!byPhone && random.chance(0.05))
    return { ...times, status: 'cancelled', cancelledBy: 'guest' } as const;
  if (!byPhone && random.chance(0.03))
    return {
      ...times,
      status: 'declined',
      reason: 'Sem mesa para esse tamanho de grupo.',
    } as const;
  if (!byPhone && random.chance(weeksAgo / 200))
    return { createdAt, updatedAt: startsAt, status: 'expired' } as const;

  const due = now.getTime() - startsAt.getTime() > 20 * MINUTE_MS;
  const attendance = random.chance(0.04 + weeksAgo / 100) ? 'no_show' : 'arrived';
  return { ...times, status: 'approved', attendance: due ? attendance : null } as const;
}

function drawNight(venue: Venue, guestIds: string[], now: Date, daysAhead: number): Row[] {
  const random = seededRandom(`night ${daysAhead}`);
  const date = shiftDate(serviceDayAt(now, venue.timeZone), daysAhead);
  const weeksAgo = Math.max(0, -daysAhead / 7);
  const share = daysAhead > 0 ? 1 / (1 + daysAhead) : random.between(0.85, 1.15) - weeksAgo / 20;
  const tables = daysAhead === 0 ? TONIGHT : tablesOn[weekdayOf(date)] * share;
  const notYetBooked = [...guestIds];

  return drawSlots(random, venue, date, tables).map((slot) => {
    const startsAt = slotStart(date, slot, venue.timeZone);
    const byPhone = random.chance(0.12);
    // Squaring favours the start of the list, which makes those guests regulars.
    const turn = Math.floor(random.between(0, 1) ** 2 * notYetBooked.length);
    return {
      venueId: venue.id,
      date,
      slot,
      startsAt,
      partySize: random.pick([2, 2, 2, 2, 3, 3, 4, 4, 4, 5, 6, 8]),
      note: random.chance(0.15) ? random.pick(notes) : '',
      ...(byPhone
        ? { source: 'phone', fullName: nameOf(PATRONS + random.int(0, PATRONS)) }
        : { userId: notYetBooked.splice(turn, 1)[0] }),
      ...drawStory(random, startsAt, now, weeksAgo, byPhone),
    };
  });
}

/** Eight weeks of a venue's book, a packed night tonight, and the start of next week. */
export async function writeHistory({ db, clock }: Stage, venue: Venue, regularIds: string[]) {
  const now = clock.now();
  const patrons = await db
    .insertInto('users')
    .values(
      Array.from({ length: PATRONS }, (_, n) => ({
        authSubject: `patron${n + 1}@partiu.test`,
        displayName: nameOf(n),
        createdAt: now,
      })),
    )
    .returning('id')
    .execute();
  const guestIds = [...regularIds, ...patrons.map(({ id }) => id)];

  const rows = Array.from({ length: (WEEKS + 1) * 7 }, (_, day) =>
    drawNight(venue, guestIds, now, day - WEEKS * 7),
  ).flat();
  while (rows.length > 0)
    await db.insertInto('reservations').values(rows.splice(0, ROWS_PER_INSERT)).execute();

  await db
    .insertInto('slotLoads')
    .columns(['venueId', 'date', 'slot', 'booked'])
    .expression(
      db
        .selectFrom('reservations')
        .select(({ fn }) => ['venueId', 'date', 'slot', fn.countAll().as('booked')])
        .where('venueId', '=', venue.id)
        .where('status', 'in', ['pending', 'approved'])
        .groupBy(['venueId', 'date', 'slot']),
    )
    .execute();
}
