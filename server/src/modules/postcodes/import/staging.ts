import { finished } from 'node:stream/promises';
import type { ClientBase } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { KnownCeps } from './knownCeps';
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

const BATCH_BYTES = 1_000_000;

/** Sends rows by COPY, a batch at a time, while the next batch is being read. */
export class Staging {
  private readonly known = new KnownCeps();
  private readonly text = new Map<string, string>();
  private batch = new Map<string, Buffer[]>();
  private batchBytes = 0;
  private sending: Promise<void> = Promise.resolve();

  constructor(private readonly client: ClientBase) {}

  async prepare() {
    await this.known.load(this.client);
    for (const [table, columns] of Object.entries(COLUMNS)) {
      await this.client.query(`create temporary table staged_${table} (${columns}) on commit drop`);
    }
  }

  add(table: StagedTable, values: [key: number, ...rest: (string | number)[]]) {
    // A CEP seen for the first time has nothing to merge with, and goes straight in at half the cost.
    const target = table === 'postcodes' && this.known.add(values[0]) ? table : `staged_${table}`;
    this.text.set(target, `${this.text.get(target) ?? ''}${values.join('\t')}\n`);
  }

  /** Waits for the batch before, so at most two are in memory. */
  async sendIfFull() {
    // Text that is encoded at once dies young, which keeps the heap small.
    for (const [table, rows] of this.text) {
      const bytes = Buffer.from(rows);
      this.batch.set(table, [...(this.batch.get(table) ?? []), bytes]);
      this.batchBytes += bytes.length;
    }
    this.text.clear();
    if (this.batchBytes >= BATCH_BYTES) await this.send();
  }

  async finish() {
    await this.sendIfFull();
    await this.send();
    await this.sending;
  }

  /** Lets the batch under way end, so that none of its statements follows a rollback. */
  async abandon() {
    await this.sending.catch(() => {});
  }

  private async send() {
    await this.sending;
    this.sending = this.copy(this.batch);
    // The failure is thrown where `sending` is next awaited.
    this.sending.catch(() => {});
    this.batch = new Map();
    this.batchBytes = 0;
  }

  private async copy(batch: Map<string, Buffer[]>) {
    for (const [table, rows] of batch) {
      await finished(
        this.client.query(copyFrom(`copy ${table} from stdin`)).end(Buffer.concat(rows)),
      );
    }
    if (batch.has('staged_postcodes')) await mergeNames(this.client);
  }
}
