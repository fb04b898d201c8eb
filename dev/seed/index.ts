import type { Stage } from '../server/stage';
import { signInPeople, type SeedStep } from './cast';
import { seedDiscover } from './discover';
import { seedEvents } from './events';
import { seedPoints } from './points';
import { seedReservations } from './reservations';
import { seedReviews } from './reviews';
import { seedHost, seedVenues } from './venues';

const steps: SeedStep[] = [
  // In order: a step may build on what the earlier ones made.
  seedHost,
  seedDiscover,
  seedEvents,
  seedReservations,
  seedPoints,
  seedReviews,
];

/** Fills an empty database around the present, or around `frozenAt`, where the clock then stays. */
export async function seed(stage: Stage, frozenAt?: string) {
  const returnToPresent = () => (frozenAt ? stage.clock.set(frozenAt) : stage.clock.reset());
  returnToPresent();
  const people = await signInPeople(stage);
  const cast = { ...people, venues: await seedVenues(stage, people.owner) };
  for (const step of steps) {
    await step(stage, cast);
    // A step may move the clock to write history.
    returnToPresent();
  }
}
