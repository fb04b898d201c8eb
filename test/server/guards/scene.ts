import { shiftDate } from '@partiu/contract';
import sharp from 'sharp';
import { anEvent } from '../../support/events';
import { aPerson, aPlace, PAULISTA, people, visit } from '../../support/factories';
import { aChallenge, aReward, earn } from '../../support/points';
import { FRIDAY } from '../../support/useServer';

export const HOME = {
  label: 'Casa',
  street: 'Avenida Paulista',
  city: 'São Paulo',
  state: 'SP',
  ...PAULISTA,
};

export const picture = await sharp({
  create: { width: 16, height: 12, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

/** A venue with its owner and a guest, and ways to give it records. All its content says `mark`. */
export async function aScene(server, mark = 'Aberto') {
  const [place, guest] = await Promise.all([
    aPlace(server, {
      name: `Bar ${mark}`,
      description: mark,
      street: `Rua ${mark}`,
      slotCapacity: 500,
    }),
    aPerson(server, `${mark} Silva`),
  ]);
  const { id, owner } = place;

  let daysAhead = 0;
  const scene = {
    server,
    id,
    owner,
    guest,

    /** Nobody checks in or reviews where they work. */
    placeFor: async (caller) => ((await caller.getVenue({ id })).role ? aPlace(server) : place),
    async visited(caller) {
      const there = await scene.placeFor(caller);
      if (!(await caller.getVenue({ id: there.id })).hasCheckedIn) await visit(caller, there);
      return there.id;
    },
    table: () => ({ date: shiftDate(FRIDAY, ++daysAhead), slot: '20:00', partySize: 2 }),
    request: () => guest.createReservation({ venueId: id, ...scene.table() }),
    booking: () =>
      owner.createBooking({
        id,
        date: FRIDAY,
        slot: '20:00',
        partySize: 2,
        source: 'phone',
        fullName: mark,
      }),
    event: (changes = {}) =>
      anEvent(owner, place, { name: `Festa ${mark}`, lineup: [mark], ...changes }),
    joinedEvent: async (changes = {}) => guest.joinList({ id: (await scene.event(changes)).id }),
    fullEvent: async () =>
      (await aPerson(server)).joinList({ id: (await scene.event({ capacity: 1 })).id }),
    rsvp: async () => (await owner.getDoorList({ id: (await scene.joinedEvent()).id })).items[0],
    wait: async () => guest.joinWaitlist({ eventId: (await scene.fullEvent()).id }),
    section: () => owner.createMenuSection({ id, name: mark }),
    item: async () =>
      owner.createMenuItem({ id: (await scene.section()).id, name: mark, priceCents: 900 }),
    challenge: () => aChallenge(place, { title: mark }),
    reward: () => aReward(place, { title: mark, costPoints: 10 }),
    async redemption() {
      await earn(server, 20, guest);
      return guest.redeemReward({ id: (await scene.reward()).id });
    },
    review: async (author = guest) =>
      author.saveReview({ id: await scene.visited(author), stars: 4, comment: mark }),
    strangersReview: async () => scene.review(await aPerson(server, `${mark} Lima`)),
    block: async () => guest.blockAuthor({ reviewId: (await scene.strangersReview()).id }),
    address: () => guest.createAddress(HOME),
    async notification() {
      await owner.moveReservation({ id: (await scene.request()).id, status: 'approved' });
      return (await guest.listNotifications()).items[0];
    },

    /** One of everything, so that no list is empty. */
    async furnish() {
      for (const make of [
        'booking',
        'rsvp',
        'wait',
        'item',
        'challenge',
        'redemption',
        'review',
        'block',
        'address',
        'notification',
      ])
        await scene[make]();
      await guest.addFavourite({ id });
      await owner.updateVenue({ id, crowd: 'high' });
      return scene;
    },
  };
  return scene;
}

/** One of each kind of caller that a scene's venue can have. */
export async function callersAround({ server, id, owner, guest }) {
  const [{ owner: otherManager }, [removedHost, host, suspended, otherGuest]] = await Promise.all([
    aPlace(server),
    people(server, 4),
  ]);

  // The suspended account is a host too, so that only its suspension stands in its way.
  const [invitation] = await Promise.all(
    [removedHost, host, suspended].map(({ email }) => owner.inviteStaff({ id, email })),
  );
  await owner.removeStaff(invitation);
  await server.db
    .updateTable('users')
    .set({ suspendedAt: server.clock.now() })
    .where('id', '=', suspended.user.id)
    .execute();
  return {
    nobody: server.nobody,
    guest,
    otherGuest,
    otherManager,
    removedHost,
    suspended,
    host,
    owner,
  };
}
