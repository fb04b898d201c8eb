import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { pack } from 'tar-stream';
import { expect, test } from 'vitest';
import { outcome } from '../../support/outcomes';
import { csv, dump, pointsCsv, publicFiles, useImporter } from '../../support/postcodeFiles';
import { useServer } from '../../support/useServer';

const server = useServer();
const importer = useImporter(server);
const {
  'points.csv': points,
  'ranges.csv': ranges,
  'municipalities.csv': municipalities,
} = publicFiles;

async function tarGz(files: Record<string, string>) {
  const archive = pack();
  for (const [name, content] of Object.entries(files)) archive.entry({ name }, content);
  archive.finalize();
  return gzipSync(await buffer(archive));
}

async function expectSameAsPlain(...imports) {
  await importer.run(publicFiles);
  const plain = await importer.contents();
  await importer.forget();
  for (const files of imports) await importer.run(files);
  expect(await importer.contents()).toEqual(plain);
}

test('compressed files read like plain ones', async () => {
  await expectSameAsPlain({
    dump: await tarGz({ 'README.md': 'Hello', ...dump }),
    points: gzipSync(points),
    ranges,
    municipalities,
  });
});

test('order and repetition change nothing', async () => {
  await expectSameAsPlain({ municipalities }, dump, { points, again: points, ranges }, { points });
  await expectSameAsPlain({ points }, { ranges, municipalities }, dump, publicFiles);
});

const separatedBy = (mark) => (text) => text.replace(/,(?! )/g, mark);
test.each(
  Object.entries({
    'semicolons and decimal commas': (text) =>
      separatedBy(';')(text).replace(/(\d)\.(\d)/g, '$1,$2'),
    tabs: separatedBy('\t'),
    'a BOM and CRLF': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
    'blank rows': (text) => `\n${text.replaceAll('\n', '\n,,,\n\n')}`,
    'a title row': (text) => `Planilha1\n${text}`,
    'headers in capitals': (text) => text.replace(/^[a-z].*/, (header) => header.toUpperCase()),
    'no leading zeros': (text) => text.replace(/^0/gm, ''),
    'CEPs with an exponent': (text) =>
      text.replace(/^\d{8}/gm, (cep) => Number(cep).toExponential(7)),
    'hyphens in CEPs': (text) => text.replace(/^(\d{5})(\d{3}),/gm, '$1-$2,'),
    'an empty last column': (text) => text.replaceAll('\n', ',\n'),
    'decomposed accents': (text) => text.normalize('NFD'),
  }),
)('files saved again with %s give the same result', async (_, resave) => {
  await expectSameAsPlain(
    Object.fromEntries(Object.entries(publicFiles).map(([name, text]) => [name, resave(text)])),
  );
});

test('the summary counts what was skipped, and says why and where', async () => {
  const summary = await importer.run({
    'p.csv': pointsCsv(
      '05901000,Rua A\\B,,,,3550308,-23.5,-46.7',
      '123,Rua B,,,,3550308,-23.5,-46.7',
      '05901002,Rua C,,,,3550308,,',
      '05901003,Rua D,,,,3550308,0,0',
      '05901004,Rua E,,,,3550308,-46.7,-23.5',
      '05901005,Rua F,,,,99,-23.5,-46.7',
      '05901006,Rua G,,,,3550308,-23,5,-46,7',
    ),
    'm.csv': `${municipalities}3550308,São Paulo,-3.1,-60,1,35,1,11,America/Sao_Paulo\n`,
  });
  expect(summary.split('\n')).toEqual([
    'CEPs with coordinates: 1 taken, 6 skipped',
    '  1: not a CEP in plain digits (first in p.csv, line 3)',
    '  1: coordinates that are missing or not plain numbers (first in p.csv, line 4)',
    '  2: coordinates outside Brazil (first in p.csv, line 5)',
    '  1: not an IBGE municipality code of 7 digits (first in p.csv, line 7)',
    '  1: the wrong number of columns (first in p.csv, line 8)',
    'municipalities: 1 taken, 1 skipped',
    '  1: over 100 km from where the town is known to be (first in m.csv, line 3)',
  ]);
});

test.each([
  [/bad: there is no such file/, undefined],
  [/bad: it is empty/, ''],
  [/bad: it has no rows/, pointsCsv()],
  [/no header of a known layout/, csv('name,price', 'Coxinha,8')],
  [/no column named lng/, points.replace('lng', 'x')],
  [/no row could be read. Line 2: not a CEP/, pointsCsv('5.9E+06,Rua A,,,,3550308,-23.5,-46.7')],
  [/not UTF-8/, Buffer.from(points, 'latin1')],
  [/damaged or cut short/, gzipSync(points).subarray(0, -12)],
  [/Unzip it/, 'PK\x03\x04'],
  [/needs the dump's cities.csv and states.csv/, dump['pr.cepaberto_parte_1.csv']],
  [/Name its CEP files/, dump['cities.csv']],
])('a bad file is named and nothing changes: %s', async (message, bad) => {
  await expect(importer.run({ ranges, points, bad })).rejects.toThrow(message);
  expect((await importer.contents()).flat()).toEqual([]);
});

test('a dump that was cut short is refused', async () => {
  await expect(importer.run({ dump: (await tarGz(dump)).subarray(0, -60) })).rejects.toThrow(
    /cut short/,
  );
});

test('lookups answer during an import, and one that is cut off leaves nothing', async () => {
  const lookUp = (cep) => outcome(server.nobody.lookUpCep({ cep }));
  let meanwhile;
  const dyingBeforeCommit = (client) => ({
    query(statement, values) {
      if (statement !== 'commit') return client.query(statement, values);
      return Promise.all([lookUp('05901000'), lookUp('87360000')]).then((answers) => {
        meanwhile = answers;
        return client.query('select pg_terminate_backend(pg_backend_pid())');
      });
    },
  });
  await expect(importer.run(publicFiles, dyingBeforeCommit)).rejects.toThrow(
    /terminating connection/,
  );
  expect(meanwhile).toEqual(['ok', 'NOT_FOUND']);
  expect((await importer.contents()).flat()).toEqual([]);
});
