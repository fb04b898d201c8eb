import { finished } from 'node:stream/promises';
import type { ClientBase } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { mergeNames } from './merge';

const COLUMNS = {
  postcodes: `cep integer, municipality integer, authority integer, street text collate "C",
    district text collate "C", street_key text collate "C"`,
  points:
    'cep integer, municipality integer, lat float8, lng float8, authority integer, district_key text',
  ranges: 'cep_from integer, cep_to integer, municipality integer',
  municipalities: 'code integer, name text, name_key text, state text, lat float8, lng float8',
  census: `cep integer, municipality integer, street text, street_key text, district text,
    district_key text, lats real[], lngs real[]`,
};
type StagedTable = keyof typeof COLUMNS;

/** How COPY spells it. */
export const NULL = '\\N';

const BATCH_CHARACTERS = 500_000;

/** Temporary `staged_*` tables, filled by COPY in batches while the next batch is being read. */
export class Staging {
  private batches = new Map<StagedTable, string>();
  private characters = 0;
  private sending: Promise<void> = Promise.resolve();

  constructor(private readonly client: ClientBase) {}

  async createTables() {
    for (const [table, columns] of Object.entries(COLUMNS)) {
      await this.client.query(`create temporary table staged_${table} (${columns}) on commit drop`);
    }
  }

  add(table: StagedTable, values: (string | number)[]) {
    const row = `${values.join('\t')}\n`;
    this.batches.set(table, (this.batches.get(table) ?? '') + row);
    this.characters += row.length;
  }

  /** Waits for the batch before, so at most two are in memory. */
  async sendIfFull() {
    if (this.characters >= BATCH_CHARACTERS) await this.send();
  }

  async finish() {
    await this.send();
    await this.sending;
  }

  /** Lets the batch under way end, so that none of its statements follows a rollback. */
  async abandon() {
    await this.sending.catch(() => {});
  }

  private async send() {
    await this.sending;
    this.sending = this.copy(this.batches);
    // The failure is thrown where `sending` is next awaited.
    this.sending.catch(() => {});
    this.batches = new Map();
    this.characters = 0;
  }

  private async copy(batches: Map<StagedTable, string>) {
    for (const [table, rows] of batches) {
      await finished(this.client.query(copyFrom(`copy staged_${table} from stdin`)).end(rows));
      if (table === 'postcodes') await mergeNames(this.client);
    }
  }
}
