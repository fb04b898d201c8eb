import type { Endpoints } from '@partiu/contract';
import type { Handler } from '../../module';

export const createReport: Handler<Endpoints['createReport']> = async (
  { db, now, user },
  { target, targetId, reason, details = '' },
) => {
  await db
    .selectFrom(`${target}s`)
    .select('id')
    .where('id', '=', targetId)
    .executeTakeFirstOrThrow();
  // Reporting the same thing again rewords the open report instead of filling the operator's list.
  return db
    .insertInto('reports')
    .values({ userId: user.id, target, targetId, reason, details, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['targetId', 'userId'])
        .where('resolvedAt', 'is', null)
        .doUpdateSet({ reason, details }),
    )
    .returning(['id', 'createdAt'])
    .executeTakeFirstOrThrow();
};
