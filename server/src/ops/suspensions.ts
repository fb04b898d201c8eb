import { field } from '@partiu/contract';
import type { Command } from 'commander';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import { postgresQueue } from '../jobs/queue';
import { clawBackVenuePoints } from '../modules/points/clawBack';
import { refundVenueCodes } from '../modules/rewards/windUp';
import { tellWaitingAtVenue } from '../modules/waitlist/notifyWaiting';
import { readSettings } from '../settings';
import { idArgument, requireFound } from './terminal';
import { withDatabase } from './withDatabase';

/** Work that may notify people, in one transaction as a request's would be. */
const withContext = <T>(work: (ctx: Context) => Promise<T>) =>
  withDatabase((database) =>
    transact(database, (db) =>
      work({ db, now: new Date(), queue: postgresQueue, settings: readSettings() }),
    ),
  );

async function setVenueSuspended({ db, now }: Context, id: string, suspended: boolean) {
  // FOR UPDATE waits for check-ins under way, so that none lands after the points are taken back.
  await requireFound(
    'venue',
    db.selectFrom('venues').select('id').where('id', '=', id).forUpdate(),
  );
  await db
    .updateTable('venues')
    .set({ suspendedAt: suspended ? now : null })
    .where('id', '=', id)
    .execute();
}

async function suspendVenue(id: string, { takeBackPoints }: { takeBackPoints?: true }) {
  const taken = await withContext(async (ctx) => {
    await setVenueSuspended(ctx, id, true);
    if (!takeBackPoints) return undefined;
    await refundVenueCodes(ctx, id);
    return clawBackVenuePoints(ctx, id);
  });
  console.log('Suspended. Guests keep the tables and places that they hold.');
  if (taken)
    console.log(
      `Points taken back: ${taken.points}. Guests: ${taken.guests}. Codes revoked: ${taken.codes}.`,
    );
}

async function restoreVenue(id: string) {
  await withContext(async (ctx) => {
    await setVenueSuspended(ctx, id, false);
    await tellWaitingAtVenue(ctx, id);
  });
  console.log('Restored.');
}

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
