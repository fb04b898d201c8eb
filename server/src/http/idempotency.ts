import { DAY_MS, type Endpoint } from '@partiu/contract';
import { z } from 'zod';
import type { UserContext } from '../context';
import { Refusal, refuse } from '../refusal';
import { derive, seal, unseal } from '../secrets';

export const IDEMPOTENCY_MS = DAY_MS;
const MAX_KEY_LENGTH = 200;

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
  const output = endpoint.output ?? z.unknown();

  const first = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'sealedAnswer'])
    .where('userId', '=', user.id)
    .where('keyHash', '=', keyHash)
    .where('createdAt', '>', new Date(now.getTime() - IDEMPOTENCY_MS))
    .executeTakeFirst();
  if (first) {
    if (first.requestHash !== requestHash) refuse('IDEMPOTENCY_KEY_REUSED');
    return output.decode(JSON.parse(unseal(sealKey, first.sealedAnswer)).answer);
  }

  const result = await write();
  if (result instanceof Refusal) return result;
  const memory = {
    requestHash,
    sealedAnswer: seal(sealKey, JSON.stringify({ answer: output.encode(result) })),
    createdAt: now,
  };
  await db
    .insertInto('idempotencyKeys')
    .values({ userId: user.id, keyHash, ...memory })
    .onConflict((conflict) => conflict.columns(['userId', 'keyHash']).doUpdateSet(memory))
    .execute();
  return result;
}
