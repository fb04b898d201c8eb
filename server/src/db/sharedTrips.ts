import { setImmediate } from 'node:timers/promises';
import type pg from 'pg';
import { sendTogether, type Outcome, type Statement } from './sendTogether';

/** A statement waits for those before it on its trip, so a larger crowd takes more connections. */
const SEATS = 16;

/**
 * Statements outside a transaction that arise in one turn of the event loop go to PostgreSQL
 * together. The busier the server, the fewer writes and wake-ups each one costs. They still succeed
 * or fail one by one.
 */
export function shareTrips(pool: pg.Pool) {
  let boarding: { statements: Statement[]; outcomes: Promise<Promise<Outcome>[]> } | undefined;

  async function depart(statements: Statement[]) {
    await setImmediate();
    const client = await pool.connect().finally(() => {
      if (boarding?.statements === statements) boarding = undefined;
    });
    const outcomes = sendTogether(client, statements);
    void Promise.allSettled(outcomes).then(() => client.release());
    return outcomes;
  }

  return (statement: Statement): Promise<Outcome> => {
    if (!boarding || boarding.statements.length === SEATS) {
      const statements: Statement[] = [];
      boarding = { statements, outcomes: depart(statements) };
    }
    const seat = boarding.statements.push(statement) - 1;
    return boarding.outcomes.then((outcomes) => outcomes[seat]!);
  };
}
