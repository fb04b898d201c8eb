import { minutesIntoServiceDay, shiftDate, weekdays } from '@partiu/contract';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { manyVenues, searchAll, unlistAll } from '../../support/discover';
import { aPerson, aVenue } from '../../support/factories';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();
beforeEach(async () => void (await unlistAll(server)));

const slotsAround = async (time, changes = {}) =>
  (await searchAll(server, { date: FRIDAY, time, partySize: 2, ...changes })).map(
    ({ freeSlots }) => freeSlots,
  );

test('a card offers the three free slots nearest to the time, within an hour of it', async () => {
  const slots = ['19:00', '19:30', '20:00', '20:30', '21:00', '23:30', '00:30'];
  const venue = await aVenue(await aPerson(server), { slots, slotCapacity: 1 });
  expect(await slotsAround('20:00')).toEqual([['19:30', '20:00', '20:30']]);
  expect(await slotsAround('00:00')).toEqual([['23:30', '00:30']]);
  expect(await slotsAround('22:15')).toEqual([]);
  expect(await slotsAround('20:00', { partySize: 7 })).toEqual([]);
  expect(await slotsAround('20:00', { date: shiftDate(FRIDAY, 61) })).toEqual([]);

  await (
    await aPerson(server)
  ).createReservation({ venueId: venue.id, date: FRIDAY, slot: '20:00', partySize: 2 });
  server.clock.set(at(FRIDAY, '19:00'));
  expect(await slotsAround('20:00')).toEqual([['19:30', '20:30', '21:00']]);
  server.clock.set(at(FRIDAY, '19:00:01'));
  expect(await slotsAround('20:00')).toEqual([['20:30', '21:00']]);
});

test.each([
  [FRIDAY, '17:59', []],
  [FRIDAY, '18:00', ['Bar']],
  [SATURDAY, '01:59', ['Bar', 'Manaus']],
  [SATURDAY, '02:00', ['Manaus']],
  ['2027-03-08', '06:59', ['Sunday club']],
  ['2027-03-08', '07:00', []],
])('open on %s at %s in São Paulo: %j', async (date, time, open) => {
  const hours = { fri: [{ opens: '18:00', closes: '02:00' }] };
  await manyVenues(server, [
    { name: 'Bar', hours },
    { name: 'Manaus', hours, timeZone: 'America/Manaus' },
    { name: 'Holiday', hours, closedDates: [FRIDAY] },
    { name: 'Sunday club', hours: { sun: [{ opens: '23:00', closes: '07:00' }] } },
    { name: 'No hours' },
  ]);
  server.clock.set(at(date, time));
  expect((await searchAll(server, { openNow: true })).map(({ name }) => name).sort()).toEqual(open);
});

const clock = fc
  .noBias(
    fc.tuple(
      fc.constantFrom('00', '01', '04', '05', '12', '19', '20', '21', '23'),
      fc.constantFrom('00', '01', '15', '30', '59'),
    ),
  )
  .map((parts) => parts.join(':'));
const days = [0, 1, 2, 3].map((ahead) => shiftDate(FRIDAY, ahead));
const day = fc.constantFrom(...days);
const sample = (arbitrary, seed, numRuns) => fc.sample(fc.noBias(arbitrary), { seed, numRuns });

// Where all keep one clock the index narrows the search, and elsewhere it cannot.
const towns = [
  { name: 'one zone', zones: ['America/Sao_Paulo'] },
  {
    name: 'several zones',
    zones: [...Array(4).fill('America/Sao_Paulo'), 'America/Rio_Branco', 'America/Noronha'],
  },
];

async function oddVenues(zones) {
  const spans = fc.array(fc.record({ opens: clock, closes: clock }), { maxLength: 2 });
  const venue = fc.record({
    hours: fc.option(fc.record(Object.fromEntries(weekdays.map((weekday) => [weekday, spans]))), {
      nil: {},
    }),
    slots: fc.uniqueArray(clock, { maxLength: 30, size: 'max' }),
    closedDates: fc.array(day, { maxLength: 1 }),
    timeZone: fc.constantFrom(...zones),
    slotCapacity: fc.integer({ min: 1, max: 3 }),
    maxParty: fc.integer({ min: 2, max: 8 }),
  });
  const venues = await manyVenues(server, sample(venue, 4, 16));
  const slots = venues.flatMap(({ id, slots }) =>
    days.flatMap((date) => slots.map((slot) => ({ venueId: id, date, slot }))),
  );
  const loads = sample(
    fc.record({ booked: fc.nat(2), closed: fc.nat(5).map((n) => n === 0) }),
    5,
    slots.length,
  );
  await server.db
    .insertInto('slotLoads')
    .values(slots.map((slot, index) => Object.assign(slot, loads[index])))
    .execute();
  return venues;
}

test.each(towns)(
  "a card's slots always agree with the reservation form's, in $name",
  async ({ zones }) => {
    const venues = await oddVenues(zones);
    const formSlots = (id, date) =>
      server.nobody.listSlots({ id, date }).then(
        ({ items }) => items.filter(({ available }) => available).map(({ slot }) => slot),
        (error) => (error.code === 'DATE_OUT_OF_RANGE' ? [] : Promise.reject(error)),
      );
    const daysAhead = fc.noBias(fc.constantFrom(-1, 0, 0, 0, 1, 59, 60, 61));
    let offered = 0;

    await fc.assert(
      fc.asyncProperty(
        day,
        clock,
        daysAhead,
        clock,
        fc.integer({ min: 1, max: 6 }),
        async (today, now, ahead, time, partySize) => {
          server.clock.set(at(today, now));
          const date = shiftDate(today, ahead);
          const cards = await searchAll(server, { date, time, partySize, limit: 3 });
          const gap = (slot) => Math.abs(minutesIntoServiceDay(slot) - minutesIntoServiceDay(time));
          await Promise.all(
            venues.map(async ({ id, maxParty }) => {
              const free =
                partySize > maxParty
                  ? []
                  : (await formSlots(id, date)).filter((slot) => gap(slot) <= 60);
              const nearest = free.toSorted((a, b) => gap(a) - gap(b)).slice(0, 3);
              const expected =
                free.length > 0 ? free.filter((slot) => nearest.includes(slot)) : undefined;
              expect(cards.find((card) => card.id === id)?.freeSlots).toEqual(expected);
            }),
          );
          offered += cards.length;
        },
      ),
      { seed: 6, numRuns: 80 },
    );
    expect(offered).toBeGreaterThan(100);
  },
  60_000,
);

test.each(towns)(
  "open now always agrees with the venue's own page, in $name",
  async ({ zones }) => {
    const venues = await oddVenues(zones);
    await fc.assert(
      fc.asyncProperty(day, clock, async (date, time) => {
        server.clock.set(at(date, time));
        const pages = await Promise.all(venues.map(({ id }) => server.nobody.getVenue({ id })));
        const open = pages.filter(({ openNow }) => openNow).map(({ id }) => id);
        expect((await searchAll(server, { openNow: true })).map(({ id }) => id)).toEqual(
          open.sort(),
        );
      }),
      { seed: 7, numRuns: 50 },
    );
  },
  60_000,
);

test.each([
  ['17:59', 0],
  ['18:00', 1],
  ['22:00', 1],
  ['22:01', 0],
])('at %s, the ends of a day from 18:00 until 22:01 leave %i open', async (time, open) => {
  await manyVenues(server, [{ hours: { fri: [{ opens: '18:00', closes: '22:01' }] } }]);
  server.clock.set(at(FRIDAY, time));
  expect(await searchAll(server, { openNow: true })).toHaveLength(open);
});
