import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { bundledCeps } from './bundled/ceps';
import type { Municipality } from './bundled/municipalities';
import { citiesNamed } from './cities';
import { lookUpCep } from './lookup';
import { placeKey, streetKey, withoutDoorNumber } from './names';
import { type Located, located, middleOf } from './positions';
import { locateStreet, type StreetQuery } from './streets';

interface AddressQuery extends StreetQuery {
  city: string;
  state?: string;
}

async function locateDistrict(db: Db, municipality: number, district = '') {
  const key = placeKey(district);
  if (!key) return undefined;
  const median = (column: 'lat' | 'lng') =>
    sql<number>`percentile_cont(0.5) within group (order by ${sql.ref(column)})`;
  const imported = await db
    .selectFrom('postcodePoints')
    .select([median('lat').as('lat'), median('lng').as('lng')])
    .where('municipality', '=', municipality)
    .where('districtKey', '=', key)
    .where(sql<boolean>`not placeholder`)
    .groupBy('districtKey')
    .executeTakeFirst();
  const position = imported ?? middleOf(bundledCeps().districtsNamed(municipality, key));
  return position && located(position, 'district');
}

async function locateIn(db: Db, city: Municipality, query: AddressQuery): Promise<Located> {
  const found = query.cep ? await lookUpCep(db, query.cep) : undefined;
  const byCep = found?.city === city.name && found.state === city.state ? found : undefined;
  if (byCep?.street && streetKey(byCep.street) === streetKey(withoutDoorNumber(query.street)))
    return byCep;
  return (
    (await locateStreet(db, city.code, query)) ??
    (await locateDistrict(db, city.code, query.district)) ??
    // The CEP is of another street, so it tells only the area.
    (byCep?.street && byCep.precision !== 'city' ? located(byCep, 'prefix') : byCep) ??
    located(city, 'city')
  );
}

/**
 * The best position of a typed address in each city that it can mean. With no state, a name that
 * one large city shares with small towns (Belém, Campo Grande) means the large city.
 */
export async function geocode(db: Db, query: AddressQuery) {
  const named = await citiesNamed(db, query.city, query.state);
  const large = named.filter((city) => bundledCeps().isLargeCity(city.code));
  return Promise.all(
    (large.length === 1 ? large : named).map(async (city) => {
      const { lat, lng, precision } = await locateIn(db, city, query);
      return { lat, lng, precision, city: city.name, state: city.state };
    }),
  );
}
