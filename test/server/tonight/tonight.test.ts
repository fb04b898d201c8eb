import { MINUTE_MS, shiftDate } from '@partiu/contract';
import { expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson, visit } from '../../support/factories';
import { aHouse } from '../../support/reservations';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

test('tonight counts approved tables that were not no-shows, and lasts past midnight', async () => {
  const { owner, guest, venue, book, bookApproved, bookByPhone } = await aHouse(server);
  await bookApproved({ partySize: 4 });
  await bookByPhone({ slot: '00:30', partySize: 9 });
  const missed = await bookByPhone({ slot: '19:00' });
  await book({ date: SATURDAY });
  await book({ slot: '21:00' }, await aPerson(server));
  const party = await anEvent(owner, venue, { startsAt: at(FRIDAY, '23:00').toISOString() });
  await anEvent(owner, venue, { startsAt: at(SATURDAY, '23:00').toISOString() });
  expect(await owner.getTonight({ id: venue.id })).toMatchObject({
    covers: 15,
    tables: 3,
    waitingRequests: 2,
    checkIns: 0,
  });

  server.clock.set(at(FRIDAY, '20:00'));
  await visit(guest, { ...venue, owner });
  await owner.setAttendance({ id: missed.id, attendance: 'no_show' });
  server.clock.set(at(SATURDAY, '01:00'));
  expect(await owner.getTonight({ id: venue.id })).toMatchObject({
    date: FRIDAY,
    covers: 13,
    tables: 2,
    arrivedTables: 1,
    waitingRequests: 1,
    checkIns: 1,
    events: [{ id: party.id }],
  });
});

test('each week has its requests, answer time, no-shows, check-ins and returning guests', async () => {
  const { owner, guest, venue, book, approve } = await aHouse(server);
  const place = { ...venue, owner };
  const requests = [await book(), await book({}, await aPerson(server))];
  for (const request of requests) {
    server.clock.advance(10 * MINUTE_MS);
    await approve(request);
  }
  server.clock.set(at(FRIDAY, '20:00'));
  await visit(guest, place);
  await owner.setAttendance({ id: requests[1].id, attendance: 'no_show' });

  server.clock.set(at(shiftDate(FRIDAY, 7), '20:00'));
  await visit(guest, place);
  await visit(await aPerson(server), place);
  const { items } = await owner.listWeekFigures({ id: venue.id });
  expect(items).toHaveLength(8);
  expect(items.slice(-2)).toEqual([
    {
      firstDate: '2027-02-27',
      requests: 2,
      medianAnswerMinutes: 15,
      noShows: 1,
      checkIns: 1,
      returningGuests: 0,
    },
    {
      firstDate: SATURDAY,
      requests: 0,
      medianAnswerMinutes: null,
      noShows: 0,
      checkIns: 2,
      returningGuests: 1,
    },
  ]);
});
