import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { bundledCeps } from './bundled/ceps';
import { cityWithCode } from './cities';
import { locatePostcodes } from './locate';
import { located } from './positions';

async function municipalityByRange(db: Db, cep: number) {
  const narrowest = await db
    .selectFrom('postcodeRanges')
    .select('municipality')
    .where(sql<boolean>`int4range(cep_from, cep_to, '[]') @> ${cep}::integer`)
    .orderBy(sql`cep_to - cep_from`)
    .limit(1)
    .executeTakeFirst();
  return narrowest?.municipality ?? bundledCeps().municipalityOf(cep);
}

/** All that is known of an eight-digit CEP, or nothing when not even its city is. */
export async function lookUpCep(db: Db, digits: string) {
  const cep = Number(digits);
  const imported = await db
    .selectFrom('postcodes')
    .selectAll()
    .where('cep', '=', cep)
    .executeTakeFirst();
  const code = imported?.municipality ?? (await municipalityByRange(db, cep));
  const city = code === undefined ? undefined : await cityWithCode(db, code);
  if (!city) return undefined;

  const named = imported ?? bundledCeps().streetOf(cep);
  const street = named?.street ?? '';
  const district = named?.district || (bundledCeps().districtOf(cep)?.district ?? '');
  const [position = located(city, 'city')] = await locatePostcodes(db, city.code, [
    { cep, street, district },
  ]);
  return { cep: digits, street, district, city: city.name, state: city.state, ...position };
}
