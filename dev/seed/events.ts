import { MINUTE_MS, shiftDate } from '@partiu/contract';
import { serviceDayAt, slotStart } from '@partiu/server/venueTime';
import pMap from 'p-map';
import { eventPoster } from './art';
import type { Actor, SeedStep } from './cast';
import { parties, type Party } from './data/parties';
import { cycle } from './random';

/** Last week's night gives each venue a past; the others keep an old seed from running dry. */
const WEEKS = [-1, 0, 1, 2, 3, 4, 5, 6];

const detailsOf = ({ name, description, lineup, capacity, reais, place }: Party) => ({
  name,
  description,
  lineup,
  capacity,
  priceTiers: Object.entries(reais).map(([label, price]) => ({
    label,
    priceCents: Math.round(price * 100),
  })),
  ...place,
});

async function letMostIn(doorkeeper: Actor, id: string) {
  const { items } = await doorkeeper.getDoorList({ id });
  for (const entry of items.filter((_, index) => index % 5 > 0))
    await doorkeeper.setDoorArrival({ id: entry.id, arrived: true });
}

export const seedEvents: SeedStep = async ({ clock }, cast) => {
  const { venues, regulars, guest } = cast;
  const now = clock.now();
  const posters = await pMap(
    parties,
    async ({ venue, art, name }) =>
      (await cycle(venues, venue).owner.uploadPhoto(await eventPoster(art, name))).url,
    { concurrency: 4 },
  );

  for (const [index, party] of parties.entries()) {
    const { id: venueId, owner, timeZone } = cycle(venues, party.venue);
    for (const week of WEEKS) {
      const night = shiftDate(serviceDayAt(now, timeZone), party.inDays + 7 * week);
      const start = slotStart(night, party.time, timeZone);
      // A list takes names only before its event starts.
      clock.set(Math.min(now.getTime(), start.getTime() - MINUTE_MS));
      const { id } = await owner.createEvent({
        id: venueId,
        ...detailsOf(party),
        poster: posters[index],
        startsAt: start.toISOString(),
      });

      const names = Math.floor(party.names / (week < 0 ? 2 : 4 ** week));
      const crowd = Array.from({ length: names }, (_, n) => cycle(regulars, index * 7 + n));
      if (party.withGuest && week === 0) crowd.push(guest);
      await pMap(crowd, (person) => person.joinList({ id }), { concurrency: 4 });
      if (week < 0 && owner === cast.owner) await letMostIn(owner, id);
    }
  }
};
