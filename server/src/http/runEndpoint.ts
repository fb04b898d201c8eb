import { endpoints, type Endpoint } from '@partiu/contract';
import { contextOf, type Caller, type PublicContext, type Services } from '../context';
import { transact } from '../db/transaction';
import type { AnyHandler } from '../module';
import { lockAccount } from '../modules/accounts/lockAccount';
import { requireRole } from '../modules/venues/access';
import { isOpenToSuspended } from './gate';
import { once } from './idempotency';

interface Call {
  endpoint: Endpoint;
  handler: AnyHandler;
  args: { id?: string; filePath?: string };
  user?: Caller;
  idempotencyKey?: string;
}

/**
 * Runs a handler under the rules that hold for all of them: a write is one transaction, an account
 * writes one thing at a time, and the venue's side is closed to those who do not work there.
 */
export function runEndpoint(
  services: Services,
  { endpoint, handler, args, user, idempotencyKey }: Call,
): Promise<unknown> {
  async function handle(ctx: PublicContext) {
    const needsRole = endpoint.access === 'staff' || endpoint.access === 'owner';
    return handler(
      needsRole ? { ...ctx, ...(await requireRole(ctx, endpoint, args.id)) } : ctx,
      args,
    );
  }

  // An upload spends its time on the picture, and should not hold a connection meanwhile.
  if (endpoint.method === 'GET' || endpoint.upload) return handle(contextOf(services, user));

  return transact(services.db, async (db) => {
    if (!user) return handle({ ...contextOf(services), db });
    await lockAccount(db, user.id, { evenIfSuspended: isOpenToSuspended(endpoint) });
    const ctx = { ...contextOf(services), db, user };
    // A deleted account has nowhere to keep a key.
    if (!idempotencyKey || endpoint === endpoints.deleteMe) return handle(ctx);
    return once(ctx, { endpoint, key: idempotencyKey, args }, () => handle(ctx));
  });
}
