import { challengeKinds, DAY_MS, endpoints, field } from '@partiu/contract';
import { Option, type Command } from 'commander';
import { z } from 'zod';
import { endChallenge, openChallenge } from '../modules/challenges/manage';
import { challenges, openChallenges } from '../modules/challenges/records';
import { topIssuers } from '../modules/points/issuers';
import { idArgument, requireFound } from './terminal';
import { withDatabase } from './withDatabase';

function checked<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

const printTable = (rows: object[], whenEmpty: string, columns?: string[]) =>
  rows.length > 0 ? console.table(rows, columns) : console.log(whenEmpty);

const listChallenges = () =>
  withDatabase(async (db) => {
    const rows = await openChallenges({ db, now: new Date() })
      .where('challenges.venueId', 'is', null)
      .orderBy('challenges.id')
      .execute();
    printTable(rows, 'You have no open challenge.', [
      'id',
      'title',
      'kind',
      'target',
      'rewardPoints',
      'endsAt',
    ]);
  });

async function addChallenge(title: string, options: object) {
  const terms = checked(endpoints.createChallenge.input, { title, ...options });
  const { id } = await withDatabase((db) => openChallenge({ db, now: new Date() }, terms));
  console.log('Opened %j with the id %s.', terms.title, id);
}

const endOwnChallenge = (id: string) =>
  withDatabase(async (db) => {
    const ctx = { db, now: new Date() };
    await requireFound(
      'challenge of yours',
      challenges(ctx).where('challenges.id', '=', id).where('challenges.venueId', 'is', null),
    );
    const { title } = await endChallenge(ctx, { id });
    console.log('Ended %j. Those who finished it keep their points.', title);
  });

async function listIssuers(options: object) {
  const { days, limit } = checked(
    z.object({ days: field.count(1, 36_500), limit: field.count(1, 1000) }),
    options,
  );
  const since = new Date(Date.now() - days * DAY_MS);
  printTable(
    await withDatabase((db) => topIssuers(db, { since, limit })),
    'No venue issued points in that time.',
  );
}

export function addPointsCommands(program: Command): void {
  const own = program
    .command('challenges')
    .description('your own challenges, which count check-ins at any venue');
  own.command('list').description('list the open ones').action(listChallenges);
  own
    .command('add')
    .description('open one now')
    .argument('<title>', 'what guests see')
    .addOption(
      new Option('--kind <kind>', 'what it counts').choices(challengeKinds).makeOptionMandatory(),
    )
    .requiredOption('--target <count>', 'how many it takes', Number)
    .requiredOption('--reward-points <points>', 'what finishing pays', Number)
    .option('--last-date <YYYY-MM-DD>', 'the last night on which it counts, in Brasília time')
    .action(addChallenge);
  own
    .command('end')
    .description('end one now')
    .addArgument(idArgument('challenge'))
    .action(endOwnChallenge);

  program
    .command('issuers')
    .description('list the venues that issue the most points')
    .option('--days <days>', 'how far back to look', Number, 30)
    .option('--limit <venues>', 'how many to list', Number, 20)
    .action(listIssuers);
}
