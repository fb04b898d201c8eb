import { HOUR_MS, MINUTE_MS } from '@partiu/contract';
import { logins } from '../../dev/seed/logins';
import { aPerson, aPlace, aVenue, kmNorthOf, PAULISTA, visit } from '../support/factories';
import type { TestServer } from '../support/testServer';

/** A Friday evening, whenever the scenes are played. */
export const EVENING = '2027-03-05T20:40:00-03:00';

const home = {
  label: 'Casa',
  cep: '01310100',
  street: 'Avenida Paulista',
  number: '1000',
  district: 'Bela Vista',
  city: 'São Paulo',
  state: 'SP',
  precision: 'device',
  ...PAULISTA,
} as const;

/** Outside every other scene's list. */
const FAR = kmNorthOf(PAULISTA, 80);

async function aVenueWithFullSlots(server: TestServer, date: string) {
  const { id } = await aPlace(server, { name: 'Cantina da Serra', slotCapacity: 1, ...FAR });
  for (const slot of ['20:00', '00:30'])
    await (await aPerson(server)).createReservation({ venueId: id, date, slot, partySize: 2 });
  return id;
}

/** On a seeded server: the people who hold the phones, and the records that the scenes' links name. */
export async function meetTown(server: TestServer) {
  // What the seed has just done would otherwise all be "0 min ago".
  server.clock.advance(4 * MINUTE_MS);
  const signIn = (role) => server.signIn(logins[role].email, logins[role].name);
  const [guest, owner, host] = await Promise.all(['guest', 'owner', 'host'].map(signIn));
  const newcomer = await server.signIn('bia@partiu.test', 'Beatriz Nogueira');
  const newOwner = await aPerson(server, 'José Ramos');
  await aVenue(newOwner, { published: false });
  const opener = await aPerson(server, 'Lia Moura');
  await aVenue(opener, { name: 'Quintal da Lia', published: false, precision: 'street', ...FAR });
  await guest.createAddress(home);

  const venues = await server.db
    .selectFrom('venues')
    .innerJoin('users', 'users.id', 'venues.managerId')
    .select(['venues.id', 'name', 'authSubject', 'displayName'])
    .execute();
  const longName = venues.find(({ name }) => name.length === 60);
  const longNameOwner = await server.signIn(longName.authSubject, longName.displayName);
  const boteco = owner.user.venues[0].id;
  const dish = await server.db
    .selectFrom('menuItems')
    .innerJoin('menuSections', 'menuSections.id', 'sectionId')
    .select('menuItems.id')
    .where('venueId', '=', boteco)
    .executeTakeFirstOrThrow();
  const doors = {
    boteco: { id: boteco, owner },
    longName: { id: longName.id, owner: longNameOwner },
  };
  const reveller = await aPerson(server, 'Caio Prado');
  await visit(reveller, doors.longName);
  await reveller.addFavourite({ id: longName.id });
  await server.db
    .updateTable('venues')
    .set({ crowdUpdatedAt: new Date(Date.parse(EVENING) - 4 * HOUR_MS) })
    .where('id', '=', longName.id)
    .execute();
  const [table] = (await guest.listReservations({ when: 'upcoming' })).items;
  const first = async (list) => (await list).items[0].id;

  return {
    server,
    people: { guest, owner, host, newcomer, newOwner, opener, longNameOwner, reveller },
    doors,
    ids: {
      boteco,
      longName: longName.id,
      samba: await first(guest.listMyEvents({ when: 'upcoming' })),
      table: table.id,
      tableVenue: table.venueId,
      tableDate: table.date,
      packed: await aVenueWithFullSlots(server, '2027-03-06'),
      code: await first(guest.listRedemptions()),
      review: (await owner.listReviews({ id: boteco })).items.find(({ reply }) => !reply).id,
      dish: dish.id,
      email: newcomer.email,
      gone: '00000000-0000-4000-8000-000000000000',
    },
  };
}

export type Town = Awaited<ReturnType<typeof meetTown>>;
