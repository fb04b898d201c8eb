import { shiftDate } from '@partiu/contract';
import { openChallenge } from '@partiu/server/modules/challenges/manage';
import { OPERATOR_TIME_ZONE } from '@partiu/server/modules/challenges/records';
import { serviceDayAt, slotStart } from '@partiu/server/venueTime';
import pMap from 'p-map';
import type { Actor, Cast, SeedStep } from './cast';
import {
  challengeTitles,
  operatorChallenges,
  rewardsByCategory,
  venueChallenges,
} from './data/offers';
import { cycle, seededRandom } from './random';

type Venue = Cast['venues'][number];

const HISTORY_DAYS = 28;
const CHECK_INS_TODAY = 23;
const AT_ONCE = { concurrency: 8 };

/** By days ago, the venue where the guest went. One more visit finishes the boteco's challenge. */
const guestOutings: Record<number, number> = { 19: 0, 13: 2, 9: 1, 5: 0, 3: 3 };

async function offer({ id, owner, category }: Venue, index: number, today: string) {
  for (const [title, costPoints] of Object.entries(rewardsByCategory[category])) {
    const dear = costPoints >= 150;
    await owner.createReward({
      id,
      title,
      costPoints,
      stock: dear ? 8 : 40,
      perGuestLimit: dear ? 1 : 3,
    });
  }
  const own =
    index === 0
      ? venueChallenges
      : index % 4 === 1
        ? [{ ...cycle(venueChallenges, index), title: cycle(challengeTitles, (index - 1) / 4) }]
        : [];
  for (const challenge of own)
    await owner.createChallenge({ id, ...challenge, lastDate: shiftDate(today, 75) });
}

async function checkIn({ id, owner }: Venue, guests: Actor[]) {
  if (guests.length === 0) return;
  const { payload } = cycle((await owner.getVenueQr({ id })).codes, 0);
  for (const guest of guests) await guest.checkIn({ payload });
}

/** The boteco has a few regulars every night, and each other venue has two or three once a week. */
function regularsAt(index: number, daysAgo: number, regulars: Actor[]) {
  if (index > 0 && (daysAgo + index) % 7 !== 0) return [];
  const random = seededRandom(`${index} ${daysAgo}`);
  const first = random.int(0, regulars.length - 1);
  const length = index === 0 ? random.int(3, 8) : random.int(2, 3);
  return Array.from({ length }, (_, next) => cycle(regulars, first + next));
}

async function redeemCheapest(guest: Actor, { id }: Venue) {
  const { items } = await guest.listVenueRewards({ id });
  return guest.redeemReward({ id: cycle(items, 0).id });
}

export const seedPoints: SeedStep = async ({ db, clock }, { venues, guest, regulars }) => {
  const now = clock.now();
  const today = serviceDayAt(now, OPERATOR_TIME_ZONE);
  const goBack = (days: number, time: string) =>
    clock.set(slotStart(shiftDate(today, -days), time, OPERATOR_TIME_ZONE));

  goBack(HISTORY_DAYS, '12:00');
  for (const challenge of operatorChallenges)
    await openChallenge({ db, now: clock.now() }, challenge);
  await pMap(venues, (venue, index) => offer(venue, index, today), AT_ONCE);

  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    goBack(daysAgo, cycle(['19:40', '21:15', '20:25', '22:05'], daysAgo));
    await pMap(
      venues,
      (venue, index) =>
        checkIn(venue, [
          ...regularsAt(index, daysAgo, regulars),
          ...(guestOutings[daysAgo] === index ? [guest] : []),
        ]),
      AT_ONCE,
    );
  }

  goBack(1, '23:00');
  await redeemCheapest(guest, cycle(venues, 0));

  // Last night's regulars may have been there less than twelve hours ago.
  const lastNight = regularsAt(0, 1, regulars);
  clock.set(now);
  await checkIn(
    cycle(venues, 0),
    regulars.filter((regular) => !lastNight.includes(regular)).slice(0, CHECK_INS_TODAY),
  );
};
