import { contextOf } from '@partiu/server/context';
import {
  callOffVenueReservations,
  cancelGuestReservations,
} from '@partiu/server/modules/reservations/windUp';
import { describe, expect, test } from 'vitest';
import { aPerson } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { aHouse, toldTo } from '../../support/reservations';
import { at, deliveredTo, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

async function aRequest(changes = {}) {
  const house = await aHouse(server, { slotCapacity: 1, ...changes });
  const { owner, guest } = house;
  const { id } = await house.book();
  const move = {
    approve: () => owner.moveReservation({ id, status: 'approved' }),
    decline: () => owner.moveReservation({ id, status: 'declined', reason: 'Casa cheia' }),
    cancel: () => guest.moveReservation({ id, status: 'cancelled' }),
    callOff: () => owner.callOffBooking({ id, reason: 'Faltou luz' }),
  };
  return { ...house, id, move };
}

const APPROVED = 'Reservation approved';

test.each([
  [['approve'], { status: 'approved' }, [APPROVED], 'full'],
  [['decline'], { status: 'declined', reason: 'Casa cheia' }, ['Reservation declined'], 'free'],
  [['cancel'], { status: 'cancelled', cancelledBy: 'guest' }, [], 'free'],
  [['approve', 'cancel'], { status: 'cancelled', cancelledBy: 'guest' }, [APPROVED], 'free'],
  [
    ['approve', 'callOff'],
    { status: 'cancelled', cancelledBy: 'venue', reason: 'Faltou luz' },
    [APPROVED, 'The venue called off your table'],
    'free',
  ],
])('%j ends as %o', async (steps, result, told, slot) => {
  const { owner, guest, id, move, slots } = await aRequest();
  for (const step of steps) await move[step]();
  expect(await guest.getReservation({ id })).toMatchObject(result);
  expect(await toldTo(guest)).toEqual(told);
  expect((await deliveredTo(server, guest.email)).length).toBe(told.length);
  expect(await toldTo(owner)).toEqual(['Novo pedido de reserva']);
  expect(await slots()).toMatchObject({ '20:00': slot });
});

test.each([
  [[], ['callOff']],
  [['approve'], ['approve', 'decline']],
  [['decline'], ['approve', 'decline', 'cancel', 'callOff']],
  [['cancel'], ['approve', 'decline', 'cancel', 'callOff']],
])('after %j, none of %j is possible', async (steps, refused) => {
  const { move } = await aRequest();
  for (const step of steps) await move[step]();
  for (const step of refused) expect(await outcome(move[step]())).toBe('INVALID_STATUS_CHANGE');
});

test('each side makes only its own moves, and a stranger finds nothing', async () => {
  const { owner, guest, id } = await aRequest();
  const { owner: stranger } = await aHouse(server);
  expect(await outcome(guest.moveReservation({ id, status: 'approved' }))).toBe('FORBIDDEN');
  expect(await outcome(owner.moveReservation({ id, status: 'cancelled' }))).toBe('FORBIDDEN');
  expect(await outcome(stranger.moveReservation({ id, status: 'declined' }))).toBe('NOT_FOUND');
  expect(await outcome(stranger.getReservation({ id }))).toBe('NOT_FOUND');
});

test.each([
  ['19:59:59.999', 'ok'],
  ['20:00', 'INVALID_STATUS_CHANGE'],
])('at %s, approving a request or cancelling a table is %s', async (time, expected) => {
  const [request, table] = [await aRequest(), await aRequest()];
  await table.move.approve();
  server.clock.set(at(FRIDAY, time));
  expect(await outcome(request.move.approve())).toBe(expected);
  expect(await outcome(table.move.cancel())).toBe(expected);
});

test('the notification carries the reason and opens the reservation', async () => {
  const { guest, id, move } = await aRequest();
  await move.decline();
  expect((await guest.listNotifications()).items).toMatchObject([
    {
      kind: 'reservation',
      refId: id,
      link: `reservations/${id}`,
      body: expect.stringContaining('“Casa cheia”'),
    },
  ]);
});

test('the approval mail brings a calendar file, in which a name stays text', async () => {
  const { guest, id, move } = await aRequest({ name: 'Bar; <b>Zé</b>, END:VEVENT' });
  await move.approve();
  const [{ attachments }] = await deliveredTo(server, guest.email);
  expect(attachments[0].content.split('\r\n')).toEqual(
    expect.arrayContaining([
      `UID:${id}`,
      'DTSTART:20270305T230000Z',
      'SUMMARY:Bar\\; <b>Zé</b>\\, END:VEVENT',
    ]),
  );
});

describe('expiry', () => {
  test('shows everywhere before the sweep has run', async () => {
    const { owner, guest, venue, id } = await aRequest();
    const withStatus = async (status) => (await owner.listBookings({ id: venue.id, status })).items;
    server.clock.set(at(FRIDAY, '20:00'));
    expect(await guest.getReservation({ id })).toMatchObject({ status: 'expired' });
    expect(await withStatus('pending')).toEqual([]);
    expect(await withStatus('expired')).toMatchObject([{ id, status: 'expired' }]);
  });

  test('is told once, and leaves approved tables alone', async () => {
    const [request, table] = [await aRequest(), await aRequest()];
    await table.move.approve();
    server.clock.set(at(FRIDAY, '20:00'));
    await Promise.all([server.sweep(), server.sweep()]);
    expect(await toldTo(request.guest)).toEqual(['Your request expired']);
    expect(await deliveredTo(server, request.guest.email)).toHaveLength(1);
    expect(await toldTo(table.guest)).toEqual([APPROVED]);
  });
});

describe('reminders', () => {
  async function sweepAt(date, time) {
    server.clock.set(at(date, time));
    await server.sweep();
  }

  test('two hours before, the guest hears of a table and the venue of an open request', async () => {
    const { owner, guest, book, bookApproved } = await aHouse(server);
    await bookApproved({ date: SATURDAY });
    await book({ date: SATURDAY }, await aPerson(server));

    await sweepAt(SATURDAY, '17:59');
    expect(await toldTo(guest)).toEqual([APPROVED]);
    expect(await toldTo(owner)).toHaveLength(2);
    await sweepAt(SATURDAY, '18:00');
    await sweepAt(SATURDAY, '18:01');
    expect(await toldTo(guest)).toEqual([APPROVED, 'Your table is coming up']);
    expect((await toldTo(owner)).slice(2)).toEqual(['Pedido ainda sem resposta']);
  });

  test('none comes right after the request or its approval', async () => {
    const { owner, guest, book, approve } = await aHouse(server);
    const early = await book({ slot: '21:00' });
    server.clock.set(at(FRIDAY, '18:50'));
    await approve(early);
    await book({ slot: '21:00' }, await aPerson(server));
    await sweepAt(FRIDAY, '20:30');
    expect(await toldTo(guest)).toEqual([APPROVED]);
    expect(await toldTo(owner)).toEqual(['Novo pedido de reserva', 'Novo pedido de reserva']);
  });

  test('none comes for a cancelled table, or once the table has started', async () => {
    const { guest, bookApproved } = await aHouse(server);
    const { id } = await bookApproved({ slot: '21:00' });
    await guest.moveReservation({ id, status: 'cancelled' });
    await bookApproved({ date: SATURDAY });
    await sweepAt(FRIDAY, '19:30');
    await sweepAt(SATURDAY, '20:00');
    expect(await toldTo(guest)).toEqual([APPROVED, APPROVED]);
  });
});

describe('winding up', () => {
  test('a departing guest frees future tables and leaves no words on past ones', async () => {
    const { owner, guest, venue, bookApproved, slots } = await aHouse(server, { slotCapacity: 1 });
    const details = { note: 'Perto da janela', fullName: 'Ana de Souza', phone: '11 99999-0000' };
    await bookApproved(details);
    await bookApproved({ ...details, date: SATURDAY });
    server.clock.set(at(FRIDAY, '22:00'));

    await cancelGuestReservations(contextOf(server.services), guest.user.id);

    const wiped = { note: '', fullName: null, phone: null };
    expect((await owner.listBookings({ id: venue.id })).items).toMatchObject([
      { ...wiped, status: 'approved' },
      { ...wiped, status: 'cancelled' },
    ]);
    expect(await slots(SATURDAY)).toMatchObject({ '20:00': 'free' });
  });

  test('a departing venue tells each guest in their language, and invites nobody', async () => {
    const { guest, venue, id, book, table } = await aRequest();
    const [other, waiting] = [await aPerson(server), await aPerson(server)];
    await book({ slot: '21:00' }, other);
    await waiting.joinWaitlist(table());

    await callOffVenueReservations(contextOf(server.services), venue.id);

    expect(await guest.getReservation({ id })).toMatchObject({
      cancelledBy: 'venue',
      reason: 'We no longer take reservations through Partiu.',
    });
    expect((await other.listNotifications()).items).toMatchObject([
      { body: expect.stringContaining('Não estamos mais atendendo') },
    ]);
    expect(await toldTo(waiting)).toEqual([]);
  });
});
