import type { CompiledQuery, QueryResult, UnknownRow } from 'kysely';
import type pg from 'pg';
import { nameInCode } from './names';

/** A connection keeps each statement's plan in memory. Past this many, statements go unprepared. */
const MAX_PREPARED = 300;
const FEATURE_NOT_SUPPORTED = '0A000';

export type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>;
export type Outcome = QueryResult<UnknownRow> & { command: string };

const preparedOn = new WeakMap<pg.Client, { count: number; names: Map<string, string> }>();

/** PostgreSQL parses a named statement once and, where the values make no difference to it, plans it once. */
function nameOn(client: pg.Client, sql: string) {
  let prepared = preparedOn.get(client);
  if (!prepared) preparedOn.set(client, (prepared = { count: 0, names: new Map() }));
  if (!prepared.names.has(sql) && prepared.count < MAX_PREPARED)
    prepared.names.set(sql, `s${prepared.count++}`);
  return prepared.names.get(sql);
}

function toOutcome({ command, rowCount, fields, rows }: pg.QueryArrayResult): Outcome {
  const keys = fields.map(({ name }) => nameInCode(name));
  return {
    command,
    numAffectedRows: BigInt(rowCount ?? 0),
    // Taken out of pg's array, which would keep them until the next full garbage collection.
    rows: rows.splice(0).map((values) => {
      const row: UnknownRow = {};
      keys.forEach((key, index) => (row[key] = values[index]));
      return row;
    }),
  };
}

function send(client: pg.Client, { sql, parameters }: Statement): Promise<Outcome> {
  const name = parameters.length > 0 ? nameOn(client, sql) : undefined;
  return client
    .query({ name, text: sql, rowMode: 'array' }, [...parameters])
    .then(toOutcome, (error: pg.DatabaseError) => {
      // Another process has migrated a table, and statements that return all its columns are void.
      if (error.code === FEATURE_NOT_SUPPORTED) preparedOn.get(client)?.names.clear();
      throw error;
    });
}

/** Sends statements in one write to the socket. PostgreSQL runs and answers them in order. */
export function sendTogether(client: pg.Client, statements: Statement[]): Promise<Outcome>[] {
  const { stream } = client.connection;
  stream.cork();
  const outcomes = statements.map((statement) => send(client, statement));
  stream.uncork();
  return outcomes;
}
