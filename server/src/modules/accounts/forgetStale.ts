import { sql } from 'kysely';
import { IDEMPOTENCY_MS } from '../../http/idempotency';
import type { Sweep } from '../../module';
import { CODE_MEMORY_MS } from './signInCodes';

const forgetAfter =
  (table: string, column: string, keepMs: number): Sweep =>
  async ({ db, now }) => {
    const { numAffectedRows } = await sql`
      delete from ${sql.table(table)} where ctid = any(array(
        select ctid from ${sql.table(table)} where ${sql.ref(column)} < ${new Date(now.getTime() - keepMs)} limit 5000
      ))
    `.execute(db);
    return Number(numAffectedRows);
  };

export const forgetStale = {
  forgetSignInCodes: forgetAfter('signInCodes', 'createdAt', CODE_MEMORY_MS),
  forgetIdempotencyKeys: forgetAfter('idempotencyKeys', 'createdAt', IDEMPOTENCY_MS),
  forgetRateWindows: forgetAfter('rateWindows', 'endsAt', 0),
};
