import { openChallenge } from '@partiu/server/modules/challenges/manage';
import type { Person, Stage } from '../../dev/server/stage';
import { aPlace, visit } from './factories';

const twoCheckIns = { title: 'Freguês', kind: 'checkins', target: 2, rewardPoints: 50 } as const;

export const aChallenge = ({ id, owner }, changes = {}) =>
  owner.createChallenge({ id, ...twoCheckIns, ...changes });

export const anOperatorChallenge = ({ db, clock }: Stage, changes = {}) =>
  openChallenge({ db, now: clock.now() }, { ...twoCheckIns, ...changes });

export const aReward = ({ id, owner }, changes = {}) =>
  owner.createReward({ id, title: 'Chope', costPoints: 50, ...changes });

/** Each guest earns 20 to 110 points with one check-in, at a new venue far from all others. Answers the venue. */
export async function earn(server: Stage, points, ...guests: Person[]) {
  const place = await aPlace(server, { name: 'Bar da Serra', lat: -15.8, lng: -47.9 });
  await aChallenge(place, { title: 'Boas-vindas', target: 1, rewardPoints: points - 10 });
  await Promise.all(guests.map((guest) => visit(guest, place)));
  return place;
}

/** The balance, having checked that the ledger adds up to it. */
export async function balanceOf(guest: Person) {
  const { points } = await guest.getMe();
  const { items } = await guest.listLedger({ limit: 100 });
  const sum = items.reduce((total, entry) => total + entry.points, 0);
  if (sum !== points)
    throw new Error(`The balance is ${points}, but the ledger adds up to ${sum}.`);
  return points;
}
