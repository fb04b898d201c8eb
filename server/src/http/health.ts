import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { refuse } from '../refusal';

const PATIENCE_MS = 3000;

export function serveHealth(http: FastifyInstance, db: Db): void {
  http.get(
    '/health',
    { schema: { summary: 'Whether this process can reach its database' } },
    async (_, reply) => {
      reply.header('cache-control', 'no-store');
      const answer = await Promise.race([
        sql`select`.execute(db).catch(() => {}),
        setTimeout(PATIENCE_MS, undefined, { ref: false }),
      ]);
      return answer ? { status: 'ok' } : refuse('UNAVAILABLE', 'The database does not answer.');
    },
  );
}
