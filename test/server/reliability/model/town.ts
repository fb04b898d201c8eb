import { HOUR_MS } from '@partiu/contract';
import type { Random } from '../../../../dev/seed/random';
import { anEvent } from '../../../support/events';
import { aPerson, aPlace } from '../../../support/factories';
import { aChallenge, aReward } from '../../../support/points';
import { byId, isUpcoming, where } from './state';

// Few people and fewer places, so that they are forever in each other's way.
const GUESTS = 7;
const VENUES = 2;
export const SUPPLY = 3;
export const SLOTS = ['20:00', '00:30'];

/** The people and venues of one run. */
export function foundTown(server, random: Random) {
  const guests = [];
  const venues = [];

  async function openVenue() {
    const venue = await aPlace(server, { slots: SLOTS });
    const host = await aPerson(server);
    await venue.owner.inviteStaff({ id: venue.id, email: host.email });
    await aChallenge(venue, { target: 1, rewardPoints: 5 });
    await aChallenge(venue, { target: 2, rewardPoints: 20 });
    venues.push({ id: venue.id, owner: venue.owner, host });
  }

  const exists = (state) => (person) => byId(state.users, person.user.id);
  const isOpen = (state) => (venue) => exists(state)(venue.owner);

  /** What must be replaced, because it has been deleted, used up or overtaken by time. */
  function* chores(state) {
    for (let count = guests.filter(exists(state)).length; count < GUESTS; count++)
      yield async () => guests.push(await aPerson(server, 'Ana', random.pick(['pt-BR', 'en'])));
    const open = venues.filter(isOpen(state));
    for (let count = open.length; count < VENUES; count++) yield openVenue;

    for (const venue of open) {
      const here = (rows) => where(rows, { venueId: venue.id });
      const startsAt = new Date(+state.now + random.int(1, 100) * HOUR_MS).toISOString();
      if (!here(state.events).some((event) => isUpcoming(state, event)))
        yield () => anEvent(venue.owner, venue, { startsAt, capacity: random.int(2, 3) });
      if (!here(state.rewards).some(({ stock }) => stock > 0))
        yield () => aReward(venue, { costPoints: 10, stock: SUPPLY, perGuestLimit: 1 });
    }
  }

  /** The setting of one round. Its writes mostly aim at the same things, and mostly at fitting ones. */
  function setScene(state) {
    const favourite = random.between(0, 1);
    const fitting = (items, fits, odds) =>
      items.some(fits) && random.chance(odds) ? items.filter(fits) : items;
    const cast = random.pick(fitting(venues, isOpen(state), 0.9)) as (typeof venues)[number];
    const venue = { ...byId(state.venues, cast.id), ...cast };
    const aGuest = () => random.pick(fitting(guests, exists(state), 0.9));
    const aWorker = () => random.pick([venue.owner, venue.host]);

    return {
      state,
      random,
      venue,
      here: (table) => where(state[table], { venueId: venue.id }),
      aim(items, fits: (item) => boolean = () => true) {
        const choice = fitting(items, fits, 0.8);
        return random.chance(0.7)
          ? choice[Math.floor(favourite * choice.length)]
          : random.pick(choice);
      },
      personWith: (id) =>
        [...guests, ...venues.flatMap(({ owner, host }) => [owner, host])].find(
          ({ user }) => user.id === id,
        ),
      guest: () => (random.chance(0.9) ? aGuest() : aWorker()),
      staff: () => (random.chance(0.9) ? aWorker() : aGuest()),
      owner: () => (random.chance(0.85) ? venue.owner : venue.host),
    };
  }

  return { chores, setScene };
}

export type Scene = ReturnType<ReturnType<typeof foundTown>['setScene']>;
