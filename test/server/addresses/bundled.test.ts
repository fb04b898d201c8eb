import { distanceKm, isInBrazil } from '@partiu/contract';
import { bundledMunicipalities } from '@partiu/server/modules/postcodes/bundled/municipalities';
import { timeZoneAt } from '@partiu/server/modules/postcodes/timeZone';
import { expect, test } from 'vitest';
import { outcome } from '../../support/outcomes';
import { useServer } from '../../support/useServer';

const server = useServer();
const lookUp = (cep) => server.nobody.lookUpCep({ cep });
const geocode = (street, city, more = {}) => server.nobody.geocode({ street, city, ...more });

test.each(['01310-100', '01.310-100', ' 01310100 '])('%j is Avenida Paulista', async (cep) => {
  const found = await lookUp(cep);
  expect(found).toMatchObject({
    cep: '01310100',
    street: 'Avenida Paulista',
    district: 'Bela Vista',
    city: 'São Paulo',
    state: 'SP',
    precision: 'street',
  });
  expect(distanceKm(found, { lat: -23.5649, lng: -46.6519 })).toBeLessThan(0.3);
});

test.each(['1310100', '013101000', 'abcdefgh', ''])('%j is not a CEP', async (cep) => {
  expect(await outcome(lookUp(cep))).toBe('INVALID_INPUT');
});

const capitals = `69900-062 Rio Branco AC|57020-000 Maceió AL|68900-073 Macapá AP|69005-000 Manaus AM|40020-000 Salvador BA
60025-000 Fortaleza CE|70040-010 Brasília DF|29010-000 Vitória ES|74003-010 Goiânia GO|65010-000 São Luís MA|78005-000 Cuiabá MT
79002-000 Campo Grande MS|30130-000 Belo Horizonte MG|66010-000 Belém PA|58010-000 João Pessoa PB|80010-000 Curitiba PR
50010-000 Recife PE|64000-020 Teresina PI|20040-020 Rio de Janeiro RJ|59025-000 Natal RN|90010-000 Porto Alegre RS
76801-000 Porto Velho RO|69301-000 Boa Vista RR|88010-000 Florianópolis SC|01001-000 São Paulo SP|49010-000 Aracaju SE|77001-002 Palmas TO`;

test.each(capitals.split(/[|\n]/))('a central CEP gives its capital: %s', async (row) => {
  const { city, state } = await lookUp(row.slice(0, 9));
  expect(`${city} ${state}`).toBe(row.slice(10));
});

test('less is claimed as less is known, and no street is invented', async () => {
  expect(await lookUp('22410-050')).toMatchObject({
    street: '',
    district: 'Ipanema',
    precision: 'district',
  });
  expect(await lookUp('08210-000')).toMatchObject({
    street: '',
    district: '',
    city: 'São Paulo',
    precision: 'prefix',
  });
  expect(await lookUp('13010-000')).toMatchObject({
    street: '',
    city: 'Campinas',
    precision: 'city',
  });
});

test('a town that is not known is a 404, not its state capital', async () => {
  await expect(lookUp('87360000')).rejects.toMatchObject({ status: 404, code: 'NOT_FOUND' });
  expect(await outcome(lookUp('00000000'))).toBe('NOT_FOUND');
  expect(await outcome(geocode('Rua A', 'Cidade Inventada', { state: 'SP' }))).toBe('NOT_FOUND');
  expect(await outcome(geocode('Rua A', 'Curitiba', { state: 'SP' }))).toBe('NOT_FOUND');
  expect(await outcome(geocode('%', '%'))).toBe('NOT_FOUND');
});

test('every municipality has a place in Brazil, and its name and state find it alone', () => {
  const { all, named } = bundledMunicipalities();
  expect(all.length).toBeGreaterThanOrEqual(5571);
  expect(all.filter((city) => !isInBrazil(city) || named(city.name, city.state) !== city)).toEqual(
    [],
  );
});

test.each([
  ['goioere', undefined, 'Goioerê PR'],
  ['SANTA BARBARA DO OESTE', 'sp', "Santa Bárbara d'Oeste SP"],
  ['Parati', 'RJ', 'Paraty RJ'],
  ['Embu', undefined, 'Embu das Artes SP'],
  ['Boa Saúde (Januário Cicco)', 'RN', 'Januário Cicco RN'],
  ['S. Paulo', undefined, 'São Paulo SP'],
  ['Palmas - PR', undefined, 'Palmas PR'],
  ['Belém', undefined, 'Belém PA'],
])('the city %j (%s) is %s', async (typed, state, expected) => {
  const found = await geocode('Rua Que Ninguém Conhece', typed, { state });
  expect([`${found.city} ${found.state}`, found.precision]).toEqual([expected, 'city']);
});

test('a name that only small towns share needs its state', async () => {
  await expect(geocode('Rua A', 'Bom Jesus')).rejects.toMatchObject({
    code: 'INVALID_INPUT',
    message: expect.stringContaining('PI'),
  });
});

test.each([
  ['av. paulista, 1000', 'Avenida Paulista'],
  ['AV PAULISTA 1000', 'Avenida Paulista'],
  ['R. 25 de Março', 'Rua Vinte e Cinco de Março'],
  ['Pça. da Se', 'Praça da Sé'],
  ['Al. Lorena', 'Alameda Lorena'],
  ['Av. Brig. Luiz Antonio', 'Avenida Brigadeiro Luís Antônio'],
  ['faria lima', 'Avenida Brigadeiro Faria Lima'],
])('%j is %s', async (typed, official) => {
  expect(await geocode(typed, 'sao paulo')).toEqual({
    ...(await geocode(official, 'São Paulo')),
    precision: 'street',
  });
});

test('a street of another type or city is not a match, but its district still is', async () => {
  expect((await geocode('Rua Paulista', 'São Paulo')).precision).toBe('city');
  expect((await geocode('Avenida Paulista', 'Campinas')).precision).toBe('city');
  expect((await geocode('Rua Paulista', 'São Paulo', { district: 'vl. madalena' })).precision).toBe(
    'district',
  );
});

test('cities are suggested as one types, those of the CEP first', async () => {
  const suggest = async (q, cep?) =>
    (await server.nobody.suggestCities({ q, cep })).items.map(
      ({ city, state }) => `${city} ${state}`,
    );
  expect((await suggest('sao p'))[0]).toBe('São Paulo SP');
  expect(await suggest('HORIZ')).toContain('Belo Horizonte MG');
  expect((await suggest('goi', '87360000')).slice(0, 2)).toContain('Goioerê PR');
  expect(await suggest('%')).toEqual([]);
});

test.each([
  ['Rio Branco', 'AC', 'America/Rio_Branco'],
  ['Manaus', 'AM', 'America/Manaus'],
  ['Fernando de Noronha', 'PE', 'America/Noronha'],
  ['Paranaíba', 'MS', 'America/Campo_Grande'],
  ['Mineiros', 'GO', 'America/Sao_Paulo'],
  ['Plácido de Castro', 'AC', 'America/Rio_Branco'],
])('%s, %s keeps the time of %s', (city, state, zone) => {
  expect(timeZoneAt(bundledMunicipalities().named(city, state))).toBe(zone);
});
