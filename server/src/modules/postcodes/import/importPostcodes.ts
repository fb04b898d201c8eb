import { basename } from 'node:path';
import type { ClientBase } from 'pg';
import { census } from './census';
import { cepAberto } from './cepAberto';
import { ImportError, inFile } from './errors';
import type { Layout } from './layout';
import { mergeStaged } from './merge';
import { municipalitiesLayout, pointsLayout, rangesLayout } from './plainLayouts';
import { readTable } from './readTable';
import { tablesIn } from './sources';
import { Staging } from './staging';
import type { Summary, Tally } from './summary';

type OnRead = (bytes: number) => void;

async function stageFiles(staging: Staging, paths: string[], onRead?: OnRead) {
  const [dump, addresses] = [cepAberto(staging), census(staging)];
  const main = [
    rangesLayout(staging),
    pointsLayout(staging),
    municipalitiesLayout(staging),
    addresses.layout,
    dump.ceps,
  ];
  const layouts = [...main, ...dump.lists];
  const tallies = new Map<string, Tally>();
  function tallyOf({ name }: Layout) {
    let tally = tallies.get(name);
    if (!tally) tallies.set(name, (tally = { taken: 0, skipped: new Map() }));
    return tally;
  }

  async function read(wanted: Layout[], progress?: OnRead) {
    for (const path of paths) {
      let where = path;
      try {
        let tables = 0;
        for await (const { member, lines } of tablesIn(path, progress)) {
          where = member ? `${path} (${member})` : path;
          await readTable(member ?? basename(path), lines, { layouts, wanted, staging, tallyOf });
          tables++;
        }
        if (tables === 0) throw new ImportError('it holds no CSV file.');
      } catch (error) {
        throw inFile(where, error);
      }
    }
  }

  // The quick first pass also finds a wrong file before the long work starts.
  await read(dump.lists);
  const hasLists = tallies.size > 0;
  await read(main, onRead);
  if (hasLists && !tallies.has(dump.ceps.name)) {
    throw new ImportError(
      "CEP Aberto's cities.csv and states.csv hold no CEPs. Name its CEP files in the same command.",
    );
  }
  addresses.finish();
  await staging.finish();
  return tallies;
}

/** Imports public CEP files in one transaction, which takes no lock that a lookup waits for. */
export async function importPostcodes(
  client: ClientBase,
  paths: string[],
  onRead?: OnRead,
): Promise<Summary> {
  const staging = new Staging(client);
  await client.query('begin');
  try {
    await client.query(
      'set local statement_timeout = 0; set local lock_timeout = 0; set local idle_in_transaction_session_timeout = 0',
    );
    // Two imports at once take turns.
    await client.query('lock table postcodes in share row exclusive mode');
    await staging.prepare();
    const tallies = await stageFiles(staging, paths, onRead);
    const placeholders = await mergeStaged(client);
    await client.query('commit');
    return { tallies, placeholders };
  } catch (error) {
    await staging.abandon();
    // If the connection is gone, PostgreSQL has rolled back, and the first error is the one to tell.
    await client.query('rollback').catch(() => {});
    throw error;
  }
}
