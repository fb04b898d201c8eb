import type { Language } from '@partiu/contract';
import { contextOf, type Services } from '@partiu/server/context';
import { runSweeps } from '@partiu/server/jobs/sweeps';
import { openSession } from '@partiu/server/modules/accounts/sessions';
import { createClient } from './client';
import type { MovableClock } from './clock';

/** A running server as the seed and the tests drive it: through its API, with their hand on its clock. */
export function createStage(
  { url, services }: { url: string; services: Services },
  clock: MovableClock,
) {
  return {
    url,
    db: services.db,
    clock,
    nobody: createClient(url),
    sweep: () => runSweeps(services),

    /** A signed-in client, without the round trip through e-mail. */
    async signIn(email: string, displayName: string, language?: Language) {
      const { token, user } = await openSession(contextOf(services), {
        email,
        displayName,
        language,
        acceptTerms: true,
      });
      return { ...createClient(url, { authorization: `Bearer ${token}` }), token, user, email };
    },
  };
}

export type Stage = ReturnType<typeof createStage>;
export type Person = Awaited<ReturnType<Stage['signIn']>>;
