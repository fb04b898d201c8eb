import { sql, type RawBuilder } from 'kysely';

const SMALL_TABLE_ROWS = 5000;

/**
 * A condition on `listings`: the venue has such a row. Both branches say the same. PostgreSQL answers
 * `exists` by hashing the whole table, which is best while it is small and matches are rare; a large
 * one is better asked venue by venue, since the nearest few will do.
 */
export function listingHas(table: 'rewards' | 'challenges', condition: RawBuilder<unknown>) {
  const ownRows = sql`select true from ${sql.table(table)} where venue_id = listings.id and ${condition}`;
  const isLarge = sql`exists (select from ${sql.table(table)} offset ${sql.lit(SMALL_TABLE_ROWS)})`;
  return sql`case when ${isLarge} then (${ownRows} limit 1) else exists (${ownRows}) end`;
}
