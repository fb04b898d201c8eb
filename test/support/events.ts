import type { Person } from '../../dev/server/stage';

/** A party at 22:00 on the Friday on which the tests start, with no limit to its list. */
export const anEvent = (owner: Person, venue, changes = {}) =>
  owner.createEvent({
    id: venue.id,
    name: 'Samba de Sexta',
    lineup: ['Grupo Raiz', 'DJ Lua'],
    priceTiers: [
      { label: 'Com nome na lista', priceCents: 2000 },
      { label: 'Na porta', priceCents: 3500 },
    ],
    ...('startsAt' in changes ? {} : { localStartsAt: '2027-03-05T22:00' }),
    ...changes,
  });

/** What a person has been told about events, oldest first. */
export const eventNews = async (person: Person) =>
  (await person.listNotifications()).items.filter(({ kind }) => kind === 'event').reverse();
