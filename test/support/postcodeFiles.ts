import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { forCopying, openPool } from '@partiu/server/db/pool';
import { importPostcodes } from '@partiu/server/modules/postcodes/import/importPostcodes';
import { describeSummary } from '@partiu/server/modules/postcodes/import/summary';
import { beforeEach } from 'vitest';
import type { TestServer } from './testServer';

const TABLES = ['postcodes', 'postcodePoints', 'postcodeRanges', 'municipalities'] as const;

export const csv = (...rows: string[]) => `${rows.join('\n')}\n`;
export const pointsCsv = (...rows: string[]) =>
  csv('cep,street,district,city,state,ibge,lat,lng', ...rows);

/** Small files in the public layouts. Streets, ids and most CEPs in them are made up. */
export const dump = {
  'sp.cepaberto_parte_1.csv': csv(
    '05901000,Rua das Flores,- até 500,Vila Oeste,1,7',
    '05901001,Rua das Flores,- de 501 ao fim,Vila Oeste,1,7',
    '05902000,Praça Doutor João Açaí,,Vila Oeste,1,7',
    '05901900,"Rua das Flores, 120",,Vila Oeste,1,7',
    '08401000,Rua das Flores,,Jardim Leste,1,7',
  ),
  'cities.csv': csv('1,São Paulo,7', '2,Goioerê,8', '3,Jaracatiá (Goioerê),8', '4,Vila Solta,8'),
  'pr.cepaberto_parte_1.csv': csv(
    '87360000,,,,2,8',
    '87361000,,,,3,8',
    '87362970,Rua Principal,,,4,8',
  ),
  'states.csv': csv('7,São Paulo,SP', '8,Paraná,PR'),
};
export const publicFiles = {
  ...dump,
  'points.csv': pointsCsv(
    '05901000,Rua das Flo,Vila Oeste,São Paulo,SP,3550308,-23.5601,-46.7501',
    '08401000,Rua das Flores,Jardim Leste,São Paulo,SP,3550308,-23.5402,-46.4102',
  ),
  'ranges.csv': csv('cep_from,cep_to,ibge,name,state', '87360000,87364999,4108601,Goioerê,PR'),
  'municipalities.csv': csv(
    'codigo_ibge,nome,latitude,longitude,capital,codigo_uf,siafi_id,ddd,fuso_horario',
    '4108601,Goioerê,-24.19,-53.03,0,41,1,44,America/Sao_Paulo',
  ),
};

/** Imports files given by name and content. Each test starts with nothing imported. */
export function useImporter(server: TestServer) {
  const forget = () => Promise.all(TABLES.map((table) => server.db.deleteFrom(table).execute()));
  beforeEach(async () => void (await forget()));

  async function run(files: Record<string, string | Buffer>, watch = (client) => client) {
    const folder = mkdtempSync(join(tmpdir(), 'partiu-postcodes-'));
    for (const [name, content] of Object.entries(files))
      if (content !== undefined) writeFileSync(join(folder, name), content);
    const pool = openPool(server.databaseUrl, forCopying);
    const client = await pool.connect();
    try {
      return describeSummary(
        await importPostcodes(
          watch(client),
          Object.keys(files).map((name) => join(folder, name)),
        ),
      );
    } finally {
      client.release(true);
      await pool.end();
      rmSync(folder, { recursive: true });
    }
  }

  const contents = () =>
    Promise.all(
      TABLES.map(async (table) =>
        (await server.db.selectFrom(table).selectAll().execute())
          .map((row) => JSON.stringify(row))
          .sort(),
      ),
    );

  return { run, contents, forget };
}
