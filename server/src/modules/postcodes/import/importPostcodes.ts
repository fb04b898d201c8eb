import { basename } from 'node:path';
import type { ClientBase } from 'pg';
import { reasons } from './cells';
import { census } from './census';
import { cepAberto } from './cepAberto';
import { inFile } from './errors';
import type { Layout } from './layout';
import { mergeStaged } from './merge';
import { municipalitiesLayout, pointsLayout, rangesLayout } from './plainLayouts';
import { readTable } from './readTable';
import { tablesIn } from './sources';
import { Staging } from './staging';
import { countSkipped, type Summary, type Tally } from './summary';

type OnRead = (bytes: number) => void;

async function stageFiles(staging: Staging, paths: string[], onRead: OnRead) {
  const [dump, addresses] = [cepAberto(staging), census(staging)];
  const layouts = [
    rangesLayout(staging),
    pointsLayout(staging),
    municipalitiesLayout(staging),
    addresses.layout,
    ...dump.layouts,
  ];
  const tallies = new Map<string, Tally>();
  function tallyOf({ name }: Layout) {
    let tally = tallies.get(name);
    if (!tally) tallies.set(name, (tally = { taken: 0, skipped: new Map() }));
    return tally;
  }

  for (const path of paths) {
    let where = path;
    try {
      for await (const { member, lines } of tablesIn(path, onRead)) {
        where = member ? `${path} (${member})` : path;
        await readTable(member ?? basename(path), lines, { layouts, staging, tallyOf });
      }
    } catch (error) {
      throw inFile(where, error);
    }
  }

  addresses.finish();
  const orphans = dump.finish();
  if (orphans > 0) {
    tallyOf(dump.ceps).taken -= orphans;
    countSkipped(tallyOf(dump.ceps), reasons.locality, orphans);
  }
  await staging.finish();
  return tallies;
}

/** Imports public CEP files in one transaction, which takes no lock that a lookup waits for. */
export async function importPostcodes(
  client: ClientBase,
  paths: string[],
  onRead: OnRead = () => {},
): Promise<Summary> {
  await client.query('begin');
  try {
    await client.query(
      'set local statement_timeout = 0; set local lock_timeout = 0; set local idle_in_transaction_session_timeout = 0',
    );
    // Two imports at once take turns.
    await client.query('lock table postcodes in share row exclusive mode');
    const staging = new Staging(client);
    await staging.createTables();
    const tallies = await stageFiles(staging, paths, onRead);
    const placeholders = await mergeStaged(client);
    await client.query('commit');
    return { tallies, placeholders };
  } catch (error) {
    await client.query('rollback');
    throw error;
  }
}
