import { field } from '@partiu/contract';
import type { Command } from 'commander';
import { transact } from '../db/transaction';
import { postgresQueue } from '../jobs/queue';
import { clawBackVenuePoints } from '../modules/points/clawBack';
import { refundVenueCodes } from '../modules/rewards/windUp';
import { readSettings } from '../settings';
import { idArgument, requireFound } from './terminal';
import { withDatabase } from './withDatabase';

const suspendVenue = (id: string, { takeBackPoints }: { takeBackPoints?: true }) =>
  withDatabase(async (pool) => {
    const { name, taken } = await transact(pool, async (db) => {
      // FOR UPDATE waits for check-ins under way, so that none lands after the points are taken back.
      const venue = await requireFound(
        'venue',
        db.selectFrom('venues').select('name').where('id', '=', id).forUpdate(),
      );
      const now = new Date();
      await db.updateTable('venues').set({ suspendedAt: now }).where('id', '=', id).execute();
      if (!takeBackPoints) return { ...venue, taken: undefined };
      const ctx = { db, now, queue: postgresQueue, settings: readSettings() };
      await refundVenueCodes(ctx, id);
      return { ...venue, taken: await clawBackVenuePoints(ctx, id) };
    });
    console.log('Suspended %j. Guests keep the tables and places that they hold.', name);
    if (taken)
      console.log(
        `Points taken back: ${taken.points}. Guests: ${taken.guests}. Codes revoked: ${taken.codes}.`,
      );
  });

const restoreVenue = (id: string) =>
  withDatabase(async (db) => {
    const { name } = await requireFound(
      'venue',
      db.updateTable('venues').set({ suspendedAt: null }).where('id', '=', id).returning('name'),
    );
    console.log('Restored %j.', name);
  });

const setAccountSuspended = (suspended: boolean) => (account: string) =>
  withDatabase(async (db) => {
    const column = field.id.safeParse(account).success ? 'id' : 'authSubject';
    await requireFound(
      'account',
      db
        .updateTable('users')
        .set({ suspendedAt: suspended ? new Date() : null })
        .where(column, '=', account.trim().toLowerCase())
        .returning('id'),
    );
    console.log(
      suspended
        ? 'Suspended. Its venues are not: suspend each one that should go too.'
        : 'Restored.',
    );
  });

export function addSuspensionCommands(program: Command): void {
  const venues = program.command('venues').description('suspend or restore a venue');
  venues
    .command('suspend')
    .description('take a venue, its events and its rewards out of sight')
    .addArgument(idArgument('venue'))
    .option(
      '--take-back-points',
      'also take back the points that it issued; restoring does not return them',
    )
    .action(suspendVenue);
  venues
    .command('restore')
    .description('end a suspension')
    .addArgument(idArgument('venue'))
    .action(restoreVenue);

  const accounts = program.command('accounts').description('suspend or restore an account');
  const account = ['<account>', 'its id or e-mail address'] as const;
  accounts
    .command('suspend')
    .description('leave an account able only to look, export and delete')
    .argument(...account)
    .action(setAccountSuspended(true));
  accounts
    .command('restore')
    .description('end a suspension')
    .argument(...account)
    .action(setAccountSuspended(false));
}
