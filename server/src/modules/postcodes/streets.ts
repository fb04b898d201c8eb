import type { Db } from '../../db/database';
import { bundledCeps } from './bundled/ceps';
import { locatePostcodes, type Postcode } from './locate';
import { bestNamed, placeKey, streetKey, withoutDoorNumber } from './names';
import { clustersOf, type Located, located, middleOf } from './positions';

export interface StreetQuery {
  street: string;
  district?: string;
  cep?: string | null;
}

const MOST_CEPS_READ = 1000;
const MOST_CEPS_LOCATED = 16;
/** CEPs of one name that lie further apart than this are on different streets. */
const SAME_STREET_KM = 2.5;

async function cepsOfStreet(db: Db, municipality: number, street: string): Promise<Postcode[]> {
  const key = streetKey(street);
  if (!key) return [];
  const imported = await db
    .selectFrom('postcodes')
    .select(['cep', 'street', 'district'])
    .where('municipality', '=', municipality)
    .where('streetKey', '=', key)
    .limit(MOST_CEPS_READ)
    .execute();
  const known = [...bundledCeps().streetsNamed(municipality, key), ...imported];
  const distinct = [...new Map(known.map((row) => [row.cep, row])).values()];
  return bestNamed(street, distinct).sort((a, b) => a.cep - b.cep);
}

function preferring<T>(items: T[], matches: (item: T) => boolean): T[] {
  const matching = items.filter(matches);
  return matching.length > 0 ? matching : items;
}

function narrow(postcodes: Postcode[], { district, cep }: StreetQuery): Postcode[] {
  const sector = (value: number) => Math.floor(value / 1000);
  const hints: ((postcode: Postcode) => boolean)[] = [
    (postcode) => postcode.cep === Number(cep),
    (postcode) => sector(postcode.cep) === sector(Number(cep)),
    (postcode) => !!district && placeKey(postcode.district) === placeKey(district),
    // Suffixes from 900 belong to single buildings, which crowd one end of an avenue.
    (postcode) => postcode.cep % 1000 < 900,
  ];
  const likely = hints.reduce(preferring, postcodes);
  const step = Math.ceil(likely.length / MOST_CEPS_LOCATED);
  return likely.filter((_, index) => index % step === 0);
}

/**
 * Where a street is. A name that repeats in the city is settled by the CEP, the district, or one
 * street holding most of the name's CEPs. Otherwise there is no answer, rather than a guess.
 */
export async function locateStreet(
  db: Db,
  municipality: number,
  query: StreetQuery,
): Promise<Located | undefined> {
  const street = withoutDoorNumber(query.street);
  // "Rua Augusta 1500" ends in a door number, but "Rua 24" does not.
  const shortened = street.replace(/ \d+$/, '');
  let postcodes = await cepsOfStreet(db, municipality, street);
  if (postcodes.length === 0 && shortened !== street)
    postcodes = await cepsOfStreet(db, municipality, shortened);

  const candidates = narrow(postcodes, query);
  const [largest = []] = clustersOf(
    await locatePostcodes(db, municipality, candidates),
    SAME_STREET_KM,
  );
  if (largest.length * 2 <= candidates.length) return undefined;

  const isOnStreet = ({ precision }: Located) => precision === 'cep' || precision === 'street';
  const middle = middleOf(preferring(largest, isOnStreet));
  return middle && isOnStreet(middle) ? located(middle, 'street') : middle;
}
