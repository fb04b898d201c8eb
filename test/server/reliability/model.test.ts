import { DAY_MS, HOUR_MS, MINUTE_MS } from '@partiu/contract';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { seededRandom } from '../../../dev/seed/random';
import { useSecondProcess } from '../../support/secondProcess';
import { useServer } from '../../support/useServer';
import { invariants } from './model/invariants';
import { kinds, playRound } from './model/round';
import { roundRules } from './model/roundRules';
import { keepJournal, readState } from './model/state';
import { foundTown } from './model/town';

// MODEL_RUNS=100 plays a hundred seeds, from MODEL_SEED on. A seed fixes the dice, not who wins a race.
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const RUNS = Number(process.env.MODEL_RUNS ?? 1);
const ROUNDS = 300;

// In half hours, so that the clock lands exactly on the edges of the rules too.
const JUMPS = [
  30 * MINUTE_MS,
  90 * MINUTE_MS,
  2 * HOUR_MS,
  12 * HOUR_MS,
  DAY_MS,
  7 * DAY_MS,
  8 * DAY_MS,
];

/** Refusals of writes that would have succeeded alone, so a rival got there first. */
const LOST_RACES = [
  'book SLOT_FULL',
  'answer INVALID_STATUS_CHANGE',
  'join LIST_FULL',
  'scan ALREADY_CHECKED_IN',
  'redeem OUT_OF_STOCK',
  'confirm REDEMPTION_USED',
];

/** A run that never met one of these has not tested it. */
const MUST_MEET = [
  ...Object.entries(kinds).flatMap(([kind, { refusals }]) =>
    ['ok', ...refusals].map((outcome) => `${kind} ${outcome}`),
  ),
  ...LOST_RACES.flatMap((loss) => Array(4).fill(`${loss} in a race`)),
  ...['new > approved', 'pending > approved', 'pending > declined', 'pending > expired'],
  ...['challenge', 'refund', 'an owner left'],
];

const server = useServer();
const second = useSecondProcess(server);
beforeAll(() => keepJournal(server.db));

const brokenAmong = (rules: Record<string, (subject) => unknown[]>, subject) =>
  Object.entries(rules)
    .map(([rule, check]) => ({ rule, by: check(subject) }))
    .filter(({ by }) => by.length > 0);

const metIn = ({ results, after }) => [
  ...results.map(({ kind, outcome }) => `${kind} ${outcome}`),
  ...results
    .filter(({ foreseen }) => foreseen.includes('ok'))
    .map(({ kind, outcome }) => `${kind} ${outcome} in a race`),
  ...after.journal.map(({ move }) => move),
  ...after.ledgerEntries.map(({ cause }) => cause),
  ...after.venues.filter(({ managerId }) => !managerId).map(() => 'an owner left'),
];

test.each(Array.from({ length: RUNS }, (_, run) => FIRST_SEED + run))(
  'random writes keep every promise, with MODEL_SEED=%i',
  async (seed) => {
    const random = seededRandom(seed);
    const town = foundTown(server, random);
    const processes = { urls: [server.url, second.url], sweep: server.sweep };
    const { rows } = await sql<{ since: string }>`select new_id() as since`.execute(server.db);
    const look = () => readState(server, rows[0].since);

    const unmet = [...MUST_MEET];
    let [state, played, sent] = [await look(), 0, 0];
    // Races decide some of what is met, so a run leans towards what it lacks, and goes on until it has all.
    while (played < (unmet.length > 0 ? 10 * ROUNDS : ROUNDS)) {
      if (random.chance(0.07)) {
        server.clock.advance(random.pick(JUMPS));
        await second.syncClock();
        state = await look();
      }
      for (let chore; (chore = town.chores(state).next().value); state = await look())
        await chore();

      const lacking = unmet.filter((goal) => goal.split(' ')[0] in kinds);
      const writes = await playRound(town.setScene(state), processes, lacking);
      const round = { ...writes, before: state, after: await look() };
      state = round.after;
      played++;
      sent += round.results.length;

      const story = round.results.map(({ kind, outcome }) => `${kind} ${outcome}`).join(', ');
      const broken = [...brokenAmong(roundRules, round), ...brokenAmong(invariants, state)];
      expect(broken, `MODEL_SEED=${seed}, round ${played} (${story})`).toEqual([]);
      for (const goal of new Set(metIn(round)))
        if (unmet.includes(goal)) unmet.splice(unmet.indexOf(goal), 1);
    }
    console.log(`MODEL_SEED=${seed}: ${sent} writes in ${played} rounds`);
    expect(unmet).toEqual([]);
  },
  10 * MINUTE_MS,
);
