import { expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson, aVenue, people } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

async function aDoor() {
  const [owner, host] = await people(server, 2);
  const venue = await aVenue(owner);
  await owner.inviteStaff({ id: venue.id, email: host.email });
  const { id } = await anEvent(owner, venue);
  const guest = await aPerson(server, 'Zeca');
  await guest.joinList({ id });
  const names = async (eventId = id) => (await host.getDoorList({ id: eventId })).items;
  return { owner, host, guest, venue, id, names };
}

test('names come in alphabetical order, by the full name where there is one', async () => {
  const { id, names } = await aDoor();
  await (await aPerson(server, 'Érica')).joinList({ id });
  await (await aPerson(server, 'fábio')).joinList({ id });
  await (await aPerson(server, 'Tuca')).joinList({ id, fullName: 'Álvaro Dias' });

  const list = await names();
  expect(list.map(({ guestName }) => guestName)).toEqual(['Tuca', 'Érica', 'fábio', 'Zeca']);
  expect(JSON.stringify(list)).not.toContain('@');
});

test('a host ticks and unticks names, but cannot change the event', async () => {
  const { host, id, names } = await aDoor();
  const [entry] = await names();
  const ticked = { ...entry, arrived: true };
  expect(await host.setDoorArrival({ id: entry.id, arrived: true })).toEqual(ticked);
  expect(await names()).toEqual([ticked]);
  await host.setDoorArrival({ id: entry.id, arrived: false });
  expect(await names()).toEqual([entry]);

  for (const change of [host.updateEvent, host.cancelEvent, host.duplicateEvent])
    expect(await outcome(change({ id }))).toBe('FORBIDDEN');
});

test('a guest can neither read the list nor tick their own name', async () => {
  const { guest, id, names } = await aDoor();
  const [entry] = await names();
  expect(await outcome(guest.getDoorList({ id }))).toBe('FORBIDDEN');
  expect(await outcome(guest.setDoorArrival({ id: entry.id, arrived: true }))).toBe('FORBIDDEN');
});

test.each([
  [FRIDAY, '19:59:59', false],
  [FRIDAY, '20:00:00', true],
  [SATURDAY, '04:00:00', true],
  [SATURDAY, '04:00:01', false],
])("the venue's code scanned on %s at %s ticks the name: %s", async (date, time, arrived) => {
  const { host, guest, venue, names } = await aDoor();
  server.clock.set(at(date, time));
  const { codes } = await host.getVenueQr({ id: venue.id });
  await guest.checkIn({ payload: codes[0].payload });
  expect(await names()).toMatchObject([{ arrived }]);
});

test("an event's code ticks that event's list alone", async () => {
  const { owner, host, guest, venue, id, names } = await aDoor();
  const upstairs = await anEvent(owner, venue);
  await guest.joinList({ id: upstairs.id });
  server.clock.set(at(FRIDAY, '22:30'));
  const { codes } = await host.getEventQr({ id });
  await guest.checkIn({ payload: codes[0].payload });
  expect(await names()).toMatchObject([{ arrived: true }]);
  expect(await names(upstairs.id)).toMatchObject([{ arrived: false }]);
});
