import type { ClientBase } from 'pg';

/** A point that more CEPs than this share is a geocoder's "somewhere in town". */
const MOST_CEPS_ON_A_POINT = 10;
/** The share of a CEP's addresses that a street or district needs to be called the CEP's own. */
const DOMINANT_SHARE = 0.6;

const commonest = (columns: string) => `
  select distinct on (cep) cep, ${columns}, sum(cardinality(lats)) as addresses
  from staged_census group by cep, ${columns} order by cep, addresses desc, ${columns}`;

// A town whose CEPs all end in 000 has none for single streets, however few streets a file holds.
const SUMMARISE_CENSUS = `
  with positions as (
    select cep, count(*) as addresses,
      round((percentile_cont(0.5) within group (order by lat))::numeric, 5) as lat,
      round((percentile_cont(0.5) within group (order by lng))::numeric, 5) as lng
    from staged_census, unnest(lats, lngs) address (lat, lng) group by cep
  ), towns as (
    select cep, municipality, bool_or(cep % 1000 > 0) over (partition by municipality) as by_street
    from (${commonest('municipality')}) town
  ), ceps as (
    select positions.*, municipality, coalesce(street, '') as street, coalesce(street_key, '') as street_key,
      coalesce(district, '') as district, coalesce(district_key, '') as district_key
    from positions join towns using (cep)
    left join (${commonest('street, street_key')}) streets
      on streets.cep = positions.cep and by_street and streets.addresses >= ${DOMINANT_SHARE} * positions.addresses
    left join (${commonest('district, district_key')}) districts
      on districts.cep = positions.cep and by_street and districts.addresses >= ${DOMINANT_SHARE} * positions.addresses
  ), names as (
    insert into staged_postcodes select cep, municipality, addresses, street, district, street_key from ceps
  )
  insert into staged_points select cep, municipality, lat, lng, addresses, district_key from ceps`;

/** Adds new rows and rewrites only those that changed, so a repeated import writes nothing. */
function upsert(table: string, source: string, key: string[], values: string[]) {
  const of = (alias: string, columns: string[]) =>
    `(${columns.map((column) => `${alias}.${column}`).join()})`;
  const ranked = values.includes('authority');
  return `
    merge into ${table} kept
    using (
      select distinct on (${key.join()}) * from ${source}
      order by ${key.join()}, ${ranked ? 'authority desc,' : ''} ${values.join()}
    ) fresh on ${of('kept', key)} = ${of('fresh', key)}
    when matched and ${of('kept', values)} <> ${of('fresh', values)} ${ranked ? 'and fresh.authority >= kept.authority' : ''}
      then update set (${values.join()}) = row${of('fresh', values)}
    when not matched then insert (${[...key, ...values].join()}) values ${of('fresh', [...key, ...values])}`;
}

const MARK_PLACEHOLDERS = `
  update postcode_points set placeholder = crowded
  from (
    select cep, count(*) over (partition by lat, lng) > ${MOST_CEPS_ON_A_POINT} as crowded from postcode_points
  ) counted
  where counted.cep = postcode_points.cep and placeholder <> crowded`;

const MERGE_NAMES = `
  ${upsert('postcodes', 'staged_postcodes', ['cep'], ['municipality', 'authority', 'street', 'district', 'street_key'])};
  truncate staged_postcodes`;

/** Names are most of an import, so each batch is merged while the next one is being read. */
export const mergeNames = (client: ClientBase) => client.query(MERGE_NAMES);

/** Moves what was staged into the real tables, and returns how many points are placeholders. */
export async function mergeStaged(client: ClientBase): Promise<number> {
  for (const statement of [
    "set local work_mem = '128MB'; set local jit = off",
    'analyze staged_census (cep), staged_points (cep)',
    SUMMARISE_CENSUS,
    MERGE_NAMES,
    upsert(
      'postcode_points',
      'staged_points',
      ['cep'],
      ['municipality', 'authority', 'lat', 'lng', 'district_key'],
    ),
    upsert('postcode_ranges', 'staged_ranges', ['cep_from', 'cep_to'], ['municipality']),
    upsert(
      'municipalities',
      'staged_municipalities',
      ['code'],
      ['name', 'name_key', 'state', 'lat', 'lng'],
    ),
    MARK_PLACEHOLDERS,
    'analyze postcodes (cep, municipality, street_key), postcode_points, postcode_ranges, municipalities',
  ]) {
    await client.query(statement);
  }
  const { rows } = await client.query<{ count: number }>(
    'select count(*)::integer from postcode_points where placeholder',
  );
  return rows[0]?.count ?? 0;
}
