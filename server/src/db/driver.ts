import {
  AbortedTransactionError,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';
import { sendTogether, type Statement } from './sendTogether';
import { shareTrips } from './sharedTrips';

/** One with `onRowLater` is not waited for. */
export type DeferrableQuery = Statement & { onRowLater?(row: unknown): void };

const BEGIN: Statement = { sql: 'begin', parameters: [] };
const COMMIT: Statement = { sql: 'commit', parameters: [] };
const ROLLBACK: Statement = { sql: 'rollback', parameters: [] };

/** Takes a connection when it first needs an answer. Until then, statements wait to travel together. */
class Transaction {
  readonly waiting: DeferrableQuery[] = [BEGIN];
  #client?: pg.PoolClient;
  #isOpen = false;

  constructor(private readonly pool: pg.Pool) {}

  async run(statement: Statement) {
    this.#client ??= await this.pool.connect();
    this.#isOpen = true;
    const deferred = this.waiting.splice(0);
    const sent = sendTogether(this.#client, [...deferred, statement]);
    const last = (await Promise.allSettled(sent)).at(-1);
    if (last?.status === 'fulfilled') this.#isOpen = statement !== COMMIT && statement !== ROLLBACK;

    for (const [index, { onRowLater }] of deferred.entries())
      for (const row of (await sent[index]!).rows) onRowLater?.(row);
    return sent.at(-1)!;
  }

  async commit() {
    const { command } = await this.run(COMMIT);
    // How PostgreSQL answers when an earlier statement failed and its error was swallowed.
    if (command === 'ROLLBACK') throw new AbortedTransactionError();
  }

  async rollBack() {
    this.waiting.length = 0;
    if (this.#isOpen) await this.run(ROLLBACK);
  }

  /** A connection whose transaction could not be ended is closed rather than lent again. */
  release() {
    this.#client?.release(this.#isOpen);
  }
}

interface Session extends DatabaseConnection {
  transaction?: Transaction;
}

/**
 * Kysely's own driver waits for each statement before it sends the next; this one uses pg's pipeline
 * mode. Only a transaction has a connection to itself, and `db.connection()` does not.
 */
export function pipeliningDriver(pool: pg.Pool): Driver {
  const runAlone = shareTrips(pool);

  async function executeQuery<Row>(this: Session, query: DeferrableQuery) {
    const { transaction } = this;
    if (transaction && query.onRowLater) {
      transaction.waiting.push(query);
      return { rows: [] };
    }
    return (await (transaction ? transaction.run(query) : runAlone(query))) as QueryResult<Row>;
  }
  function streamQuery(): never {
    throw new Error('A pipelined connection cannot hold a cursor.');
  }

  return {
    async init() {},
    acquireConnection: async () => ({ executeQuery, streamQuery }),
    async beginTransaction(session: Session, { isolationLevel, accessMode }) {
      if (isolationLevel || accessMode) throw new Error('Use "set transaction" instead.');
      session.transaction = new Transaction(pool);
    },
    commitTransaction: async ({ transaction }: Session) => transaction?.commit(),
    rollbackTransaction: async ({ transaction }: Session) => transaction?.rollBack(),
    releaseConnection: async ({ transaction }: Session) => transaction?.release(),
    destroy: () => pool.end(),
  };
}
