import { categories } from '@partiu/contract';
import pMap from 'p-map';
import type { Stage } from '../server/stage';
import { dishPhoto, venuePhoto, type DishArt } from './art';
import { signInAll, type Actor, type Cast, type SeedStep } from './cast';
import { sampleVenues, type SampleVenue } from './data';
import { menus } from './data/menus';
import { ownerNames } from './data/people';
import { logins } from './logins';
import { cycle, seededRandom } from './random';

const TEST_OWNER_VENUES = 2;
/** Pictures take most of the seed's time, so only the first venues get a third one. */
const FULL_GALLERIES = 8;

function memoised<Key, Value>(make: (key: Key) => Value) {
  const made = new Map<Key, Value>();
  return (key: Key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

const upload = async (owner: Actor, picture: Promise<Buffer>) =>
  (await owner.uploadPhoto(await picture)).url;
const drawDish = memoised(dishPhoto);
const dishUrlsOf = memoised((owner: Actor) =>
  memoised((art: DishArt) => upload(owner, drawDish(art))),
);

async function writeMenu(owner: Actor, venueId: string, venue: SampleVenue) {
  const priceLevel = seededRandom(venue.name).between(0.9, 1.2);
  for (const [title, dishes] of Object.entries(menus[venue.category])) {
    const section = await owner.createMenuSection({ id: venueId, name: title });
    for (const [name, description, reais, art] of dishes) {
      const photo = art && (await dishUrlsOf(owner)(art));
      const priceCents = Math.round(reais * priceLevel) * 100 - 10;
      await owner.createMenuItem({ id: section.id, name, description, priceCents, photo });
    }
  }
}

interface Draft {
  id: string;
  owner: Actor;
  sample: SampleVenue;
}

async function openVenue({ id, owner, sample }: Draft, photoCount: number) {
  const { look, crowd } = sample;
  const photos = await pMap(
    look.scenes.slice(0, photoCount),
    (_, index) => upload(owner, venuePhoto(sample, index)),
    {
      concurrency: 1,
    },
  );
  await writeMenu(owner, id, sample);
  const { affected, ...venue } = await owner.updateVenue({ id, published: true, crowd, photos });
  return { ...venue, owner };
}

export async function seedVenues(stage: Stage, testOwner: Actor): Promise<Cast['venues']> {
  const owners = await signInAll(stage, 'owner', ownerNames);
  // Venues of one category share their dish photos, so giving them one owner saves uploads.
  const ownerOf = ({ category }: SampleVenue, index: number) =>
    index < TEST_OWNER_VENUES ? testOwner : cycle(owners, categories.indexOf(category));
  // One at a time, because an owner's app opens on the venue that they created first.
  const drafts: Draft[] = [];
  for (const [index, sample] of sampleVenues.entries()) {
    const { look, crowd, ...details } = sample;
    const owner = ownerOf(sample, index);
    drafts.push({ id: (await owner.createVenue(details)).id, owner, sample });
  }
  return pMap(drafts, (draft, index) => openVenue(draft, index < FULL_GALLERIES ? 3 : 2), {
    concurrency: 6,
  });
}

export const seedHost: SeedStep = async (_stage, { owner, venues }) => {
  await owner.inviteStaff({ id: cycle(venues, 0).id, ...logins.host });
};
