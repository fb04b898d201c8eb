import type pg from 'pg';

/** A connection keeps each statement's plan in memory. Past this many, statements go unprepared. */
const MAX_STATEMENTS = 300;
const FEATURE_NOT_SUPPORTED = '0A000';

type Query = (...args: unknown[]) => Promise<unknown>;

/**
 * Has a connection prepare each statement that comes with values, so that PostgreSQL parses it once
 * and, where the values make no difference to it, plans it once.
 */
export function prepareStatements(client: pg.ClientBase): void {
  const query = client.query.bind(client) as Query;
  const names = new Map<string, string>();
  let prepared = 0;

  const queryPrepared: Query = (...args) => {
    const [text, values, callback] = args;
    if (typeof text !== 'string' || !Array.isArray(values) || values.length === 0 || callback)
      return query(...args);

    if (!names.has(text) && prepared < MAX_STATEMENTS) names.set(text, `s${prepared++}`);
    return query({ name: names.get(text), text, values }).catch((error: pg.DatabaseError) => {
      // Another process has migrated a table, and statements that return all its columns are void.
      if (error.code === FEATURE_NOT_SUPPORTED) names.clear();
      throw error;
    });
  };
  Object.assign(client, { query: queryPrepared });
}
