import { screen, waitFor } from '@testing-library/react-native';
import { anEvent } from '../support/events';
import { aHouse } from '../support/reservations';
import { everythingStored } from './support/device';
import { openApp } from './support/phone';
import { useStandInServer } from './support/standInServer';
import { fill, press, see } from './support/steps';
import { shiftDate } from '@partiu/contract';

const server = useStandInServer();

async function aHouseAndItsDays(changes?) {
  const house = await aHouse(server, changes);
  return { ...house, inDays: (days) => shiftDate(house.table().date, days) };
}

test('a slot taken meanwhile greys out, and the note goes with the next choice', async () => {
  const { guest, venue, inDays, bookByPhone } = await aHouseAndItsDays({ slotCapacity: 1 });
  await openApp(server, { as: guest, path: `venues/${venue.id}/reserve?date=${inDays(1)}` });
  await press('20:00', 'radio');
  await fill('Note (optional)', 'A high chair, please');

  await bookByPhone({ date: inDays(1) });
  await press('Request for 2 · Tomorrow, 20:00');
  await see('That time has just filled up. Pick another.');
  expect(await screen.findByRole('radio', { name: '20:00, full' })).toBeDisabled();

  await press('21:00', 'radio');
  await press('Request for 2 · Tomorrow, 21:00');
  await see('Pending');
  expect((await guest.listReservations()).items).toMatchObject([
    { slot: '21:00', note: 'A high chair, please' },
  ]);
});

test('an old link falls back to today, and a day with nothing left offers the next', async () => {
  const { owner, guest, venue, inDays } = await aHouseAndItsDays();
  await owner.updateVenue({ id: venue.id, closedDates: [inDays(0)] });
  await openApp(server, {
    as: guest,
    path: `venues/${venue.id}/reserve?date=${inDays(-3)}&slot=21%3A00&partySize=40`,
  });
  await see('No free tables');
  await press('See times');
  await see('Request for 6 · Tomorrow, 21:00');
});

test('a wait names its day as a ticket does', async () => {
  await server.setClock('2027-03-05T23:00-03:00');
  const { guest, table, inDays, bookByPhone } = await aHouseAndItsDays({ slotCapacity: 1 });
  for (const wish of [{ slot: '00:30' }, { date: inDays(1) }, { date: inDays(2) }]) {
    await bookByPhone(wish);
    await guest.joinWaitlist(table(wish));
  }
  await openApp(server, { as: guest, path: 'reservations' });
  await see('Today · 00:30 (early Sat) · 2 people');
  await see('Tomorrow · 20:00 · 2 people');
  await see('Sun, 7 Mar · 20:00 · 2 people');
});

test('an answer shows up with no push and no refresh', async () => {
  const { owner, guest, inDays, book } = await aHouseAndItsDays();
  const { id } = await book({ date: inDays(1) });
  await openApp(server, { as: guest, path: `reservations/${id}` });
  await see('Pending');

  await owner.moveReservation({ id, status: 'declined', reason: 'Closed for a wedding' });
  expect(
    await screen.findByText('Closed for a wedding', {}, { timeout: 15_000 }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel reservation' })).not.toBeOnTheScreen();
});

test('tables and lists come in order of time, and a ticket opens with the server down', async () => {
  const { owner, guest, venue, inDays, book, bookApproved } = await aHouseAndItsDays();
  await book({ date: inDays(3) });
  await bookApproved({ date: inDays(1) });
  const event = await anEvent(owner, venue, { localStartsAt: `${inDays(2)}T22:00` });
  await guest.joinList({ id: event.id });
  const { relaunch } = await openApp(server, { as: guest, path: 'reservations' });
  await waitFor(async () =>
    expect(await everythingStored()).toMatch(/^(?=.*Samba de Sexta)(?=.*partySize)/s),
  );

  await server.setDown(true);
  await relaunch('reservations');
  await see('Samba de Sexta');
  await see('Approved');
  const inOrder = screen.getAllByText(/^(Approved|Samba de Sexta|Pending)$/);
  expect(inOrder.map(({ props }) => props.children)).toEqual([
    'Approved',
    'Samba de Sexta',
    'Pending',
  ]);
  await press(/Approved$/);
  await see(/^Avenida Paulista, 900/);
});
