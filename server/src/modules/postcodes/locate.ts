import type { Position } from '@partiu/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { bundledCeps } from './bundled/ceps';
import { placeKey, streetKey } from './names';
import { type Located, located, middleOf } from './positions';

export interface Postcode {
  cep: number;
  street: string;
  district: string;
}

interface Neighbour extends Position {
  cep: number;
  streetKey: string;
  district: string;
}

const NEIGHBOURS_EACH_WAY = 40;
const NEIGHBOURS_THAT_VOTE = 5;

const sharePrefix = (a: number, b: number, digits: number) =>
  Math.floor(a / 10 ** (8 - digits)) === Math.floor(b / 10 ** (8 - digits));

/** CEPs are handed out street by street, so those close in number are close on the ground. */
async function locatedNeighbours(db: Db, municipality: number, ceps: number[]) {
  const { rows } = await sql<Neighbour>`
    select distinct point.cep, point.lat, point.lng, postcodes.street_key, postcodes.district
    from unnest(${ceps}::integer[]) wanted (cep)
    cross join lateral (
      (select cep, lat, lng from postcode_points
       where municipality = ${municipality} and not placeholder and cep <= wanted.cep
       order by cep desc limit ${NEIGHBOURS_EACH_WAY})
      union all
      (select cep, lat, lng from postcode_points
       where municipality = ${municipality} and not placeholder and cep > wanted.cep
       order by cep limit ${NEIGHBOURS_EACH_WAY})
    ) point
    join postcodes on postcodes.cep = point.cep`.execute(db);
  return rows;
}

function bestPosition(
  { cep, street, district }: Postcode,
  neighbours: Neighbour[],
): Located | undefined {
  const bundled = bundledCeps();
  const nearestFirst = neighbours.toSorted(
    (a, b) => Math.abs(a.cep - cep) - Math.abs(b.cep - cep) || a.cep - b.cep,
  );
  const among = (matches: (neighbour: Neighbour) => boolean) =>
    middleOf(
      nearestFirst
        .slice(0, 2 * NEIGHBOURS_EACH_WAY)
        .filter(matches)
        .slice(0, NEIGHBOURS_THAT_VOTE),
    );
  const byPrefix = (digits: number) => among((other) => sharePrefix(other.cep, cep, digits));

  const exact = byPrefix(8);
  // A CEP with no street covers a whole town or district, and its point says no more than that.
  if (exact) return located(exact, street ? 'cep' : district ? 'district' : 'city');

  const [ownStreet, ownDistrict] = [streetKey(street), placeKey(district)];
  const inDistrict = (other: Neighbour) =>
    ownDistrict !== '' && placeKey(other.district) === ownDistrict;
  const onStreet = (other: Neighbour) =>
    ownStreet !== '' &&
    other.streetKey === ownStreet &&
    (sharePrefix(other.cep, cep, 5) || inDistrict(other));

  const ofStreet = among(onStreet) ?? bundled.streetOf(cep);
  if (ofStreet) return located(ofStreet, 'street');
  const ofDistrict = among(inDistrict) ?? bundled.districtOf(cep);
  if (ofDistrict) return located(ofDistrict, 'district');
  const ofPrefix = byPrefix(5) ?? byPrefix(4) ?? byPrefix(3) ?? bundled.prefixOf(cep);
  return ofPrefix && located(ofPrefix, 'prefix');
}

/** The best position of each of a city's CEPs, leaving out those known no better than the city. */
export async function locatePostcodes(
  db: Db,
  municipality: number,
  postcodes: Postcode[],
): Promise<Located[]> {
  if (postcodes.length === 0) return [];
  const neighbours = await locatedNeighbours(
    db,
    municipality,
    postcodes.map(({ cep }) => cep),
  );
  return postcodes.flatMap((postcode) => bestPosition(postcode, neighbours) ?? []);
}
