import { z } from 'zod';
import { placeKey, streetKey } from '../names';
import { lazy, positionColumns, readDataFile } from './dataFile';
import { bundledMunicipalities } from './municipalities';

const spanColumns = {
  from: z.coerce.number().transform((prefix) => prefix * 1000),
  to: z.coerce.number().transform((prefix) => prefix * 1000 + 999),
};

const spanning = <T extends { from: number; to: number }>(rows: T[], cep: number) =>
  rows.find(({ from, to }) => from <= cep && cep <= to);

/** What `server/data` knows about CEPs. */
export const bundledCeps = lazy(() => {
  const text = z.string();
  const states = readDataFile('states.csv', { state: text, ...spanColumns });
  const prefixes = readDataFile('prefixes.csv', { prefix: z.coerce.number(), ...positionColumns });
  const cities = readDataFile('cities.csv', { city: text, state: text, ...spanColumns }).map(
    (row) => {
      const city = bundledMunicipalities().named(row.city, row.state);
      if (!city) throw new Error(`cities.csv: ${row.city}, ${row.state} is not a municipality`);
      return { ...row, municipality: city.code };
    },
  );
  const municipalityOf = (cep: number) => spanning(cities, cep)?.municipality;

  const districts = readDataFile('districts.csv', {
    district: text,
    ...spanColumns,
    ...positionColumns,
  }).map((row) => ({
    ...row,
    key: placeKey(row.district),
    municipality: municipalityOf(row.from),
  }));
  const streets = readDataFile('streets.csv', {
    street: text,
    district: text,
    ceps: text,
    ...positionColumns,
  }).flatMap(({ ceps, ...row }) =>
    ceps
      .split(' ')
      .map(Number)
      .map((cep) => ({
        ...row,
        cep,
        key: streetKey(row.street),
        municipality: municipalityOf(cep),
      })),
  );
  const largeCities = new Set(cities.map((row) => row.municipality));

  return {
    municipalityOf,
    stateOf: (cep: number) => spanning(states, cep)?.state,
    prefixOf: (cep: number) => prefixes.find((row) => row.prefix === Math.floor(cep / 100_000)),
    districtOf: (cep: number) => spanning(districts, cep),
    streetOf: (cep: number) => streets.find((row) => row.cep === cep),
    districtsNamed: (municipality: number, key: string) =>
      districts.filter((row) => row.municipality === municipality && row.key === key),
    streetsNamed: (municipality: number, key: string) =>
      streets.filter((row) => row.municipality === municipality && row.key === key),
    isLargeCity: (municipality: number) => largeCities.has(municipality),
  };
});
