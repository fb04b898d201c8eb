import { sql, type CompiledQuery, type Expression } from 'kysely';
import type { Db } from './database';
import { sendWithNext } from './transaction';

// A guard that travels with the commit cannot hand its figures to the handler. It leaves them in a
// setting of the transaction, where the record of the answer finds them.

/** A guard's one column: the given JSON, or a new attempt at the write if there is none. It must name nobody. */
export const reportLate = (fields: Expression<unknown>) =>
  sql<string>`set_config('partiu.late_fields', coalesce(${fields}::text, start_over()), true)`.as(
    'late',
  );

export const reportedLate = sql<
  object | null
>`nullif(current_setting('partiu.late_fields', true), '')::jsonb`;

/** Gives back the answer, which takes on what the guard reports as the transaction commits. */
export async function completeAtCommit<Answer extends object>(
  db: Db,
  answer: Answer,
  guard: CompiledQuery<{ late: string }>,
): Promise<Answer> {
  await sendWithNext(db, guard, ({ late }) => Object.assign(answer, JSON.parse(late)));
  return answer;
}
