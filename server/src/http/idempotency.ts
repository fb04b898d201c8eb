import { DAY_MS, type Endpoint } from '@partiu/contract';
import type { UserContext } from '../context';
import { compileOnce } from '../db/compileOnce';
import { reportedLate } from '../db/lateFields';
import { sendWithNext } from '../db/transaction';
import { Refusal, refuse } from '../refusal';
import { createSeal, derive, unseal } from '../secrets';
import { checkAnswer } from './serialise';

export const IDEMPOTENCY_MS = DAY_MS;
const MAX_KEY_LENGTH = 200;

const recall = compileOnce((db, userId: string, keyHash: string, since: Date) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'sealedAnswer', 'lateFields'])
    .where('userId', '=', userId)
    .where('keyHash', '=', keyHash)
    .where('createdAt', '>', since),
);

const remember = compileOnce(
  (
    db,
    userId: string,
    keyHash: string,
    requestHash: string,
    sealedAnswer: string,
    createdAt: Date,
  ) => {
    const memory = { requestHash, sealedAnswer, lateFields: reportedLate, createdAt };
    return db
      .insertInto('idempotencyKeys')
      .values({ userId, keyHash, ...memory })
      .onConflict((conflict) => conflict.columns(['userId', 'keyHash']).doUpdateSet(memory));
  },
);

/**
 * Gives a repeated write its first answer. It runs inside the write's transaction, with the account
 * locked, so a repeat that overtakes the original waits for it.
 *
 * An answer can name other people, who may delete their account meanwhile. So it is sealed under the
 * client's key, of which only a hash is kept.
 */
export async function once(
  { db, now, user, settings }: UserContext,
  { endpoint, key, args }: { endpoint: Endpoint; key: string; args: { id?: string } },
  write: () => Promise<unknown>,
): Promise<unknown> {
  if (key.length > MAX_KEY_LENGTH)
    refuse('INVALID_INPUT', `Idempotency-Key: at most ${MAX_KEY_LENGTH} characters`);
  const scope = `${user.id} ${endpoint.method} ${endpoint.path} ${args.id} ${key}`;
  const keyHash = derive(settings, 'idempotency key', scope).toString('base64');
  const requestHash = derive(settings, 'idempotent request', scope + JSON.stringify(args)).toString(
    'base64',
  );
  const sealKey = derive(settings, 'idempotent answer', scope);
  const { output } = endpoint;

  const since = new Date(now.getTime() - IDEMPOTENCY_MS);
  const [first] = (await db.executeQuery(recall(db, user.id, keyHash, since))).rows;
  if (first) {
    if (first.requestHash !== requestHash) refuse('IDEMPOTENCY_KEY_REUSED');
    const { answer } = JSON.parse(unseal(sealKey, first.sealedAnswer));
    return output?.decode(Object.assign(answer, first.lateFields));
  }

  // A crowd may queue for a row that `write` locks, so as little as possible is left for after it.
  const seal = createSeal(sealKey);
  const result = await write();
  if (result instanceof Refusal) return result;
  const sealed = seal(JSON.stringify({ answer: output && checkAnswer(output, result) }));
  await sendWithNext(db, remember(db, user.id, keyHash, requestHash, sealed, now));
  return result;
}
