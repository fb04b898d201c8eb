import { randomUUID } from 'node:crypto';
import { listWrites } from './listWrites';
import { otherWrites } from './otherWrites';
import { pointWrites } from './pointWrites';
import { byId } from './state';
import { tableWrites } from './tableWrites';
import type { Scene } from './town';
import type { Write } from './write';

export const kinds = { ...tableWrites, ...listWrites, ...pointWrites, ...otherWrites };

const weighted = (family: typeof kinds) =>
  Object.entries(family).flatMap(([kind, { weight }]) => Array<string>(weight).fill(kind));

/** One write, or several at once: mostly of one kind or its relatives, since those contend. */
function chooseKinds({ random }: Scene, wanted: string[]) {
  const goal = random.pick(wanted.length > 0 && random.chance(0.25) ? wanted : weighted(kinds));
  const [first] = goal.split(' ');
  if (goal.endsWith('in a race')) return Array<string>(random.int(3, 6)).fill(first);
  if (random.chance(0.4)) return [first];
  const family = [tableWrites, listWrites, pointWrites].find((writes) => first in writes);
  const rivals = family
    ? [[first], [first], [first], weighted(family), weighted(family), weighted(otherWrites)]
    : [weighted(kinds)];
  const rival = () => random.pick(random.pick(rivals));
  return [first, ...Array.from({ length: random.int(1, 5) }, rival)];
}

async function send(state, kind, { by, call, args, obstacles, claims, leaves }: Write, urls) {
  const headers = { 'idempotency-key': randomUUID() };
  const tries = await Promise.all(
    urls.map((url) => {
      const client = by.via({ url, headers });
      return client[call](args).then(
        (answer) => ({ outcome: 'ok', answer }),
        (error) =>
          error.status ? { outcome: error.code, status: error.status } : Promise.reject(error),
      );
    }),
  );
  const { outcome, answer } = tries.find((one) => one.outcome === 'ok') ?? tries[0];
  const claim = answer && claims?.(answer);

  const userId = by.user.id;
  const refusals = byId(state.users, userId)
    ? Object.keys(obstacles).filter((code) => obstacles[code])
    : ['UNAUTHENTICATED'];
  const foreseen = refusals.length > 0 ? refusals : ['ok'];
  return { kind, userId, args, leaves, foreseen, tries, outcome, answer, claim };
}

/** Sends a round's writes at once, each to either process or to both, at times against the sweeps. */
export async function playRound(scene: Scene, { urls, sweep }, wanted: string[]) {
  const { state, random } = scene;
  const swept = random.chance(0.1);
  const planned = [];
  for (const kind of swept && random.chance(0.4) ? [] : chooseKinds(scene, wanted)) {
    const write = await kinds[kind].plan(scene);
    if (write) planned.push({ kind, write, to: random.chance(0.15) ? urls : [random.pick(urls)] });
  }
  const [results] = await Promise.all([
    Promise.all(planned.map(({ kind, write, to }) => send(state, kind, write, to))),
    ...(swept ? [sweep(), sweep()] : []),
  ]);
  return { results, swept, isAlone: results.length === 1 && !swept };
}
