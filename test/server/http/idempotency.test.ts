import { DAY_MS } from '@partiu/contract';
import { beforeEach, expect, test } from 'vitest';
import { aPerson, aVenue } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { SATURDAY, useServer } from '../../support/useServer';

const server = useServer();
const keyed = (person) => person.via({ headers: { 'idempotency-key': 'the-same-key' } });
let guest, table;

beforeEach(async () => {
  guest = keyed(await aPerson(server));
  table = {
    venueId: (await aVenue(await aPerson(server))).id,
    date: SATURDAY,
    slot: '21:00',
    partySize: 2,
  };
});

test('repeats, even simultaneous ones, get the first answer and change nothing more', async () => {
  const answers = await Promise.all([1, 2, 3, 4].map(() => guest.createReservation(table)));
  const { items } = await guest.listReservations();
  expect(items).toHaveLength(1);
  expect(answers).toEqual(Array(4).fill(items[0]));
});

test('a key belongs to one account, route and body', async () => {
  const first = await guest.createReservation(table);
  expect((await keyed(await aPerson(server)).createReservation(table)).id).not.toBe(first.id);
  expect(await outcome(guest.createReservation({ ...table, partySize: 3 }))).toBe(
    'IDEMPOTENCY_KEY_REUSED',
  );
  expect(await guest.moveReservation({ id: first.id, status: 'cancelled' })).toMatchObject({
    status: 'cancelled',
  });
});

test('a refusal is not remembered', async () => {
  expect(await outcome(guest.createReservation({ ...table, partySize: 7 }))).toBe(
    'PARTY_TOO_LARGE',
  );
  expect(await outcome(guest.createReservation(table))).toBe('ok');
});

test.each([
  [DAY_MS - 1, 'ok'],
  [DAY_MS, 'DUPLICATE_RESERVATION'],
])('a repeat after %i ms gives %s', async (age, expected) => {
  await guest.createReservation(table);
  server.clock.advance(age);
  expect(await outcome(guest.createReservation(table))).toBe(expected);
});
