import { field, foldText } from '@partiu/contract';
import type { Db } from '../../db/database';
import { bundledCeps } from './bundled/ceps';
import { lazy } from './bundled/dataFile';
import { bundledMunicipalities, type Municipality } from './bundled/municipalities';
import { placeKey } from './names';

const SUGGESTIONS = 6;

export async function cityWithCode(db: Db, code: number): Promise<Municipality | undefined> {
  const imported = await db
    .selectFrom('municipalities')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();
  return imported ?? bundledMunicipalities().withCode(code);
}

const importedOverBundled = (imported: Municipality[], bundled: Municipality[]) => [
  ...new Map([...bundled, ...imported].map((city) => [city.code, city])).values(),
];

/** The municipalities that a typed name can mean. The state may follow it: "Palmas - TO". */
export async function citiesNamed(db: Db, typed: string, state?: string): Promise<Municipality[]> {
  const [, before = '', suffix] = /^(.+)[-–/,(]\s*(\w\w)\)?$/.exec(typed) ?? [];
  const typedState = field.state.safeParse(suffix).data;
  const name = (typedState ? before : typed).replace(/\(.*\)/, '');
  const wantedState = state ?? typedState;
  return importedOverBundled(
    await db
      .selectFrom('municipalities')
      .selectAll()
      .where('nameKey', '=', placeKey(name))
      .execute(),
    bundledMunicipalities().namedAnywhere(name),
  ).filter((city) => !wantedState || city.state === wantedState);
}

/** Each word after a space, so that `includes` finds the start of any of them. */
const spaced = (name: string) => ` ${foldText(name).replace(/[^a-z0-9]+/g, ' ')}`;
const searchable = lazy(() =>
  bundledMunicipalities().all.map((city) => ({ city, text: spaced(city.name) })),
);

/** Cities for a half-typed name: the likely state's first, then an exact match, then large ones. */
export function suggestCities(typed: string, likelyState?: string): Municipality[] {
  const [start, key] = [spaced(typed), placeKey(typed)];
  if (!key) return [];
  return searchable()
    .filter(({ city, text }) => text.includes(start) || city.nameKey.startsWith(key))
    .map(({ city, text }) => ({
      city,
      rank:
        8 * Number(city.state === likelyState) +
        4 * Number(city.nameKey === key) +
        2 * Number(bundledCeps().isLargeCity(city.code)) +
        Number(text.startsWith(start)),
    }))
    .sort((a, b) => b.rank - a.rank || a.city.name.length - b.city.name.length)
    .slice(0, SUGGESTIONS)
    .map(({ city }) => city);
}
