import { LRUCache } from 'lru-cache';
import type { Services } from '../context';
import { derive } from '../secrets';
import type { Rate } from './rates';

interface Allowance {
  left: number;
  exhausted: boolean;
  drawing?: Promise<void>;
}

/**
 * Counts calls in fixed windows that all processes share through PostgreSQL. A process draws a large
 * limit a hundredth at a time, so most calls cost no query and the total still cannot be passed.
 */
export function createRateLimiter({ db, clock, settings }: Services) {
  const allowances = new LRUCache<string, Allowance>({
    max: 20_000,
    memoMethod: () => ({ left: 0, exhausted: false }),
  });

  async function draw(allowance: Allowance, window: string, calls: number, endsAt: number) {
    const share = calls > 2000 ? calls / 100 : 1;
    const { spent } = await db
      .insertInto('rateWindows')
      .values({
        key: derive(settings, 'rate', window).toString('base64'),
        endsAt: new Date(endsAt),
        spent: share,
      })
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet((eb) => ({ spent: eb('rateWindows.spent', '+', share) })),
      )
      .returning('spent')
      .executeTakeFirstOrThrow();
    if (spent > calls) allowance.exhausted = true;
    else allowance.left += share;
  }

  /** Counts one call. Gives the seconds to wait if it is one too many, and otherwise 0. */
  return async function countCall(who: string, { calls, perMs }: Rate): Promise<number> {
    const now = clock().getTime();
    const endsAt = (Math.floor(now / perMs) + 1) * perMs;
    const window = `${who} ${endsAt}`;
    const allowance = allowances.memo(window);
    while (allowance.left < 1) {
      if (allowance.exhausted) return Math.ceil((endsAt - now) / 1000);
      await (allowance.drawing ??= draw(allowance, window, calls, endsAt).finally(
        () => delete allowance.drawing,
      ));
    }
    allowance.left--;
    return 0;
  };
}
