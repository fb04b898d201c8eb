import { foldText } from '@partiu/contract';
import { PAULISTA } from './factories';
import type { TestServer } from './testServer';

/** Takes every venue off the list, so that a test sees only its own. */
export const unlistAll = (server: TestServer) =>
  server.db.updateTable('venues').set({ published: false }).where('published', '=', true).execute();

/** Many published venues at once, written straight to the table. */
export async function manyVenues(server: TestServer, venues) {
  const rows = venues.map(({ name = 'Bar do Zé', hours = {}, ...changes }) => ({
    name,
    searchName: foldText(name),
    category: 'bar',
    street: 'Avenida Paulista',
    city: 'São Paulo',
    state: 'SP',
    ...PAULISTA,
    timeZone: 'America/Sao_Paulo',
    hours: JSON.stringify(hours),
    slots: ['20:00'],
    slotCapacity: 1,
    maxParty: 6,
    published: true,
    createdAt: server.clock.now(),
    ...changes,
  }));
  const made = [];
  while (rows.length > 0)
    made.push(
      ...(await server.db
        .insertInto('venues')
        .values(rows.splice(0, 1000))
        .returningAll()
        .execute()),
    );
  return made;
}

/** Every page of a search from Avenida Paulista, joined. */
export async function searchAll(server: TestServer, search = {}) {
  const found = [];
  let cursor;
  do {
    const page = await server.nobody.searchVenues({ ...PAULISTA, ...search, cursor });
    found.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return found;
}
