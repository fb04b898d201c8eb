import type { Venue } from '@partiu/contract';
import pMap from 'p-map';
import type { Stage } from '../server/stage';
import { regularNames } from './data/people';
import { logins } from './logins';

export type Actor = Awaited<ReturnType<Stage['signIn']>>;

/** The people and places that every step of the seed shares. */
export interface Cast {
  guest: Actor;
  /** Owns the first two venues. */
  owner: Actor;
  /** Works the door of the first venue. */
  host: Actor;
  regulars: Actor[];
  venues: (Venue & { owner: Actor })[];
}

export type SeedStep = (stage: Stage, cast: Cast) => Promise<void>;

export const signInAll = (stage: Stage, mailbox: string, names: string[]) =>
  pMap(names, (name, i) => stage.signIn(`${mailbox}${i + 1}@partiu.test`, name), {
    concurrency: 8,
  });

export async function signInPeople(stage: Stage): Promise<Omit<Cast, 'venues'>> {
  const signIn = (role: keyof typeof logins) => stage.signIn(logins[role].email, logins[role].name);
  const [guest, owner, host, regulars] = await Promise.all([
    signIn('guest'),
    signIn('owner'),
    signIn('host'),
    signInAll(stage, 'regular', regularNames),
  ]);
  return { guest, owner, host, regulars };
}
