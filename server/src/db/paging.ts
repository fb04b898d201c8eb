import { field } from '@partiu/contract';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { Refusal } from '../refusal';

export type Paging = z.output<typeof field.paging>;

/** A cursor is the sort key of the last item seen. It comes from outside, so it is checked like input. */
export function readCursor<Key extends z.ZodType>(
  cursor: string | undefined,
  key: Key,
): z.output<Key> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('INVALID_INPUT', { message: 'cursor: not one that this list gave out' });
  }
}

/** Makes a page of rows that were fetched with `limit + 1`. */
export function toPage<T>(rows: T[], limit: number, keyOf: (row: T) => unknown) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor:
      last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

export const wholeList = <T>(items: T[]) => ({ items, nextCursor: null });

/** One page of a list that a limit keeps short enough to read whole. */
export function pageOfList<T>(items: T[], { cursor, limit }: Paging) {
  const start = readCursor(cursor, z.int().nonnegative()) ?? 0;
  return toPage(items.slice(start), limit, () => start + limit);
}

export const mapPage = <T, U>(
  page: { items: T[]; nextCursor: string | null },
  present: (item: T) => U,
) => ({
  ...page,
  items: page.items.map(present),
});

const timeKey = z.tuple([field.instant, field.id]);

/** One page of a query, ordered by an instant and then by id. */
export async function pageByTime<DB, Table extends keyof DB, Item>(
  query: SelectQueryBuilder<DB, Table, Item>,
  [timeColumn, idColumn, direction]: [
    StringReference<DB, Table>,
    StringReference<DB, Table>,
    'asc' | 'desc',
  ],
  { cursor, limit }: Paging,
): Promise<{ items: Item[]; nextCursor: string | null }> {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const seen = readCursor(cursor, timeKey);
  const rest = seen
    ? query.where(sql`(${time}, ${id})`, direction === 'asc' ? '>' : '<', sql`(${sql.join(seen)})`)
    : query;
  const rows = await rest
    .select([time.as('pageTime'), id.as('pageId')])
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows as (Item & { pageTime: Date; pageId: string })[], limit, (row) => [
    row.pageTime,
    row.pageId,
  ]);
}
