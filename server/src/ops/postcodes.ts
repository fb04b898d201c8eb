import { statSync } from 'node:fs';
import { SingleBar } from 'cli-progress';
import { Command } from 'commander';
import { forCopying } from '../db/pool';
import { importPostcodes } from '../modules/postcodes/import/importPostcodes';
import { describeSummary } from '../modules/postcodes/import/summary';
import { withDatabase } from './withDatabase';

/** Counts the bytes read. Where there is no terminal, it writes a line now and then. */
function progressBar(paths: string[]) {
  const total = paths.reduce(
    (sum, path) => sum + (statSync(path, { throwIfNoEntry: false })?.size ?? 0),
    0,
  );
  const bar = new SingleBar({
    format: '{step} [{bar}] {percentage}%',
    linewrap: true,
    noTTYOutput: true,
    notTTYSchedule: 5000,
  });
  let read = 0;
  bar.start(total, 0, { step: 'Reading' });
  return {
    advance: (bytes: number) =>
      bar.update((read += bytes), { step: read < total ? 'Reading' : 'Saving' }),
    stop: () => bar.stop(),
  };
}

const importFiles = (paths: string[]) =>
  withDatabase(async (_, pool) => {
    const client = await pool.connect();
    const bar = progressBar(paths);
    try {
      return await importPostcodes(client, paths, bar.advance);
    } catch (cause) {
      throw new Error(`${(cause as Error).message}\nNothing was imported.`, { cause });
    } finally {
      bar.stop();
      client.release();
    }
  }, forCopying);

export const postcodesCommand = new Command('postcodes').description('CEP data for address lookup');

postcodesCommand
  .command('import')
  .description('Import public CEP files, in any order: see docs/addresses.md')
  .argument('<files...>', 'CSV files, plain, .gz or .tar.gz')
  .action(async (paths: string[]) => console.log(describeSummary(await importFiles(paths))));
