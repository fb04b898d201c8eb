import { sql, type RawBuilder } from 'kysely';

type Condition = RawBuilder<unknown>;

/** Conditions on `listings`, all of which must hold. */
export interface Filter {
  /** Those that the index `listings_by_spot` decides, wholly or mostly. */
  indexed?: Condition[];
  /** Those that are tried row by row. */
  conditions?: Condition[];
}

export const allOf = (conditions: Condition[]) => sql.join([sql`true`, ...conditions], sql` and `);

/**
 * A value that the planner cannot see. With nothing to tell one search from the next, it keeps one
 * plan for them all, where planning each would take longer than running it.
 */
export const opaque = (value: unknown, type: 'text' | 'int' | 'timestamptz' = 'text') =>
  sql`(select ${value}::${sql.raw(type)})`;
