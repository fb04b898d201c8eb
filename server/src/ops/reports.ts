import type { Command } from 'commander';
import { sql } from 'kysely';
import { idArgument, requireFound } from './terminal';
import { withDatabase } from './withDatabase';

const listReports = () =>
  withDatabase(async (db) => {
    const reports = await db
      .selectFrom('reports')
      .leftJoin('reviews', 'reviews.id', 'targetId')
      .leftJoin('events', 'events.id', 'targetId')
      .leftJoin('venues', (join) =>
        join.on('venues.id', '=', sql`coalesce(events.venue_id, target_id)`),
      )
      .select((eb) => [
        'reports.id',
        'reports.createdAt',
        'reason',
        'details',
        'target',
        'targetId',
        eb.fn.coalesce('reviews.comment', 'events.name', 'venues.name').as('content'),
        eb.fn.coalesce('reviews.venueId', 'venues.id').as('venue'),
        eb.fn.coalesce('reviews.userId', 'venues.managerId').as('account'),
      ])
      .where('resolvedAt', 'is', null)
      .orderBy('reports.createdAt')
      .execute();
    // As objects, which quotes a person's text, so that it cannot pass for this command's own lines.
    for (const report of reports) console.log(report);
    console.log(`Open reports: ${reports.length}`);
  });

const resolveReport = (id: string) =>
  withDatabase(async (db) => {
    await requireFound(
      'report',
      db
        .updateTable('reports')
        .set({ resolvedAt: new Date() })
        .where('id', '=', id)
        .returning('id'),
    );
    console.log('Resolved.');
  });

const setReviewHidden = (hidden: boolean) => (id: string) =>
  withDatabase(async (db) => {
    await requireFound(
      'review',
      db.updateTable('reviews').set({ hidden }).where('id', '=', id).returning('id'),
    );
    console.log(hidden ? "Hidden, and out of the venue's rating." : 'Shown again.');
  });

export function addReportCommands(program: Command): void {
  const reports = program.command('reports').description('what people have reported');
  reports.command('list').description('show the open reports, oldest first').action(listReports);
  reports
    .command('resolve')
    .description('close a report')
    .addArgument(idArgument('report'))
    .action(resolveReport);

  const reviews = program.command('reviews').description('hide or restore a review');
  reviews
    .command('hide')
    .description('hide a review from everyone')
    .addArgument(idArgument('review'))
    .action(setReviewHidden(true));
  reviews
    .command('restore')
    .description('show it again')
    .addArgument(idArgument('review'))
    .action(setReviewHidden(false));
}
