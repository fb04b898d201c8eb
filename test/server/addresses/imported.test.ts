import { expect, test } from 'vitest';
import { csv, pointsCsv, publicFiles, useImporter } from '../../support/postcodeFiles';
import { useServer } from '../../support/useServer';

const server = useServer();
const importer = useImporter(server);
const lookUp = (cep) => server.nobody.lookUpCep({ cep });
const geocode = (street, more = {}) =>
  server.nobody.geocode({ street, city: 'São Paulo', ...more });
const [WEST, EAST] = [
  { lat: -23.5601, lng: -46.7501 },
  { lat: -23.5402, lng: -46.4102 },
];

test('a CEP is placed by its own point, its street, its district or its prefix', async () => {
  await importer.run(publicFiles);
  expect(await lookUp('05901000')).toMatchObject({
    street: 'Rua das Flores',
    ...WEST,
    precision: 'cep',
  });
  expect(await lookUp('05901900')).toMatchObject({
    street: 'Rua das Flores',
    ...WEST,
    precision: 'street',
  });
  expect(await lookUp('05902000')).toMatchObject({
    street: 'Praça Doutor João Açaí',
    ...WEST,
    precision: 'district',
  });
  expect(await lookUp('08401555')).toMatchObject({
    street: '',
    district: '',
    ...EAST,
    precision: 'prefix',
  });
});

test('a one-CEP town leaves the street to type', async () => {
  await importer.run(publicFiles);
  const town = { city: 'Goioerê', state: 'PR', lat: -24.19, precision: 'city' };
  expect(await lookUp('87360000')).toMatchObject({ ...town, street: '', district: '' });
  expect(await lookUp('87361000')).toMatchObject({ ...town, district: 'Jaracatiá' });
  expect(await lookUp('87362970')).toMatchObject({ ...town, street: 'Rua Principal' });
  expect(await lookUp('87364999')).toMatchObject(town);
  await expect(lookUp('87365000')).rejects.toMatchObject({ status: 404 });
});

test('a name that repeats in a city is settled by district or CEP, and never guessed', async () => {
  await importer.run({ 'points.csv': publicFiles['points.csv'].replace('Flo,', 'Flores,') });
  expect(await geocode('r. das flores', { district: 'Jd. Leste' })).toMatchObject({
    ...EAST,
    precision: 'street',
  });
  expect(await geocode('Rua das Flores', { cep: '05901-777' })).toMatchObject({
    ...WEST,
    precision: 'street',
  });
  expect((await geocode('Rua das Flores')).precision).toBe('city');
});

test('a street with no point of its own is placed by its district', async () => {
  await importer.run(publicFiles);
  expect(await geocode('PÇA. DR. JOAO ACAI')).toMatchObject({ ...WEST, precision: 'district' });
  expect(await geocode('Rua Nova', { district: 'jardim leste' })).toMatchObject({
    ...EAST,
    precision: 'district',
  });
});

test('a point that many CEPs share is no position, even across two imports', async () => {
  const rows = Array.from(
    { length: 12 },
    (_, n) => `130100${10 + n},Rua ${n},,Campinas,SP,3509502,-22.5,-47.5`,
  );
  await importer.run({ 'a.csv': pointsCsv(...rows.slice(0, 6)) });
  expect((await lookUp('13010010')).precision).toBe('cep');
  expect(await importer.run({ 'b.csv': pointsCsv(...rows.slice(6)) })).toContain(
    '12 CEPs sit on a placeholder',
  );
  expect(await lookUp('13010010')).toMatchObject({
    street: 'Rua 0',
    precision: 'city',
    lat: expect.closeTo(-22.9, 1),
  });
});

const census = (...rows) =>
  csv(
    'COD_MUNICIPIO;CEP;DSC_LOCALIDADE;NOM_TIPO_SEGLOGR;NOM_TITULO_SEGLOGR;NOM_SEGLOGR;LATITUDE;LONGITUDE;DSC_ESTABELECIMENTO',
    ...rows,
  );
const atPedro = (lat, lng, business = '') =>
  `2304400;60999001;PRAIA DO MEIO;AVENIDA;DOM;PEDRO II;${lat};${lng};${business}`;

test('the census gives each CEP its median position and joined street, and no personal name', async () => {
  const stray = '2304400;60999001;CENTRO;RUA;;OUTRA;-3.72;-38.52;';
  await importer.run({
    'ce.csv': census(
      atPedro(-3.71, -38.53, '"BAR DA FULANA'),
      atPedro(-7, -40),
      stray,
      atPedro(-3.7, -38.5),
      atPedro(-3.73, -38.51),
    ),
  });
  expect(await lookUp('60999001')).toMatchObject({
    street: 'Avenida Dom Pedro II',
    district: 'Praia do Meio',
    city: 'Fortaleza',
    lat: -3.72,
    lng: -38.52,
    precision: 'cep',
  });
  expect(String(await importer.contents())).not.toMatch(/fulana/i);
});

test('the median is exact for a CEP with more addresses than are held in memory', async () => {
  const rows = Array.from({ length: 45_001 }, (_, n) =>
    atPedro((-3 - n / 100_000).toFixed(5), -38.5),
  );
  await importer.run({ 'ce.csv': census(rows.join('\n')) });
  expect((await lookUp('60999001')).lat).toBe(-3.225);
});

test('the census gives no street to a CEP that covers a town or many streets', async () => {
  await importer.run({
    'pr.csv': census(
      '4108601;87360000;CENTRO;RUA;;UM;-24.18;-53.02;',
      ...['A', 'B', 'C'].map((name) => `2304400;60999002;CENTRO;RUA;;${name};-3.7;-38.5;`),
    ),
  });
  expect(await lookUp('87360000')).toMatchObject({
    street: '',
    city: 'Goioerê',
    lat: -24.18,
    precision: 'city',
  });
  expect(await lookUp('60999002')).toMatchObject({
    street: '',
    district: 'Centro',
    precision: 'district',
  });
});
