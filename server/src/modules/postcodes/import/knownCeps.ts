import type { ClientBase } from 'pg';

const PAGE = 100_000;

async function cepsAfter(client: ClientBase, last?: number): Promise<number[]> {
  const { rows } = await client.query<{ ceps: number[] }>(
    'select to_json(array(select cep from postcodes where cep > $1 order by cep limit $2)) as ceps',
    [last, PAGE],
  );
  return rows[0]?.ceps ?? [];
}

/** The CEPs that the database holds, as one bit for each that could exist: 12.5 MB however many. */
export class KnownCeps {
  private readonly bits = new Uint8Array(100_000_000 / 8);

  async load(client: ClientBase) {
    for (let page = await cepsAfter(client, 0); page.length > 0;) {
      for (const cep of page) this.add(cep);
      page = await cepsAfter(client, page.at(-1));
    }
  }

  /** Says whether the CEP is new. */
  add(cep: number): boolean {
    const before = this.bits[cep >> 3] ?? 0;
    const after = before | (1 << (cep & 7));
    this.bits[cep >> 3] = after;
    return after !== before;
  }
}
