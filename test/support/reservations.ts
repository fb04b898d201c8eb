import type { Person, Stage } from '../../dev/server/stage';
import { aPerson, aPlace } from './factories';

/** A venue with its owner and a guest, and short ways to book and answer there. */
export async function aHouse(server: Stage, changes = {}) {
  const [{ owner, ...venue }, guest] = await Promise.all([
    aPlace(server, changes),
    aPerson(server, 'Ana Souza', 'en'),
  ]);
  const { today } = await owner.listSlots({ id: venue.id });
  const table = (wish = {}) => ({
    venueId: venue.id,
    date: today,
    slot: '20:00',
    partySize: 2,
    ...wish,
  });
  const book = (wish = {}, who: Person = guest) => who.createReservation(table(wish));
  const approve = ({ id }) => owner.moveReservation({ id, status: 'approved' });

  return {
    owner,
    guest,
    venue,
    table,
    book,
    approve,
    bookApproved: async (wish = {}, who: Person = guest) => approve(await book(wish, who)),
    bookByPhone: (wish = {}) =>
      owner.createBooking({
        id: venue.id,
        date: today,
        slot: '20:00',
        partySize: 2,
        source: 'phone',
        fullName: 'Dona Célia',
        ...wish,
      }),
    /** Each slot of a day with 'free', or the reason why it is not. */
    async slots(date?) {
      const { items } = await owner.listSlots({ id: venue.id, date });
      return Object.fromEntries(
        items.map(({ slot, available, reason }) => [slot, available ? 'free' : reason]),
      );
    },
  };
}

/** The titles of a person's notifications, oldest first. */
export const toldTo = async (person: Person) =>
  (await person.listNotifications()).items.map(({ title }) => title).reverse();
