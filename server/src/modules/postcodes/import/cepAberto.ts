import { field } from '@partiu/contract';
import { bundledMunicipalities } from '../bundled/municipalities';
import { streetKey, withoutDoorNumber } from '../names';
import { reasons, toCep, toInteger, toName } from './cells';
import { ImportError } from './errors';
import type { Layout } from './layout';
import type { Staging } from './staging';

/**
 * CEP Aberto's dump: three headerless tables linked by ids of its own. They come in any order, so
 * the ids become municipalities only in `finish`.
 */
export function cepAberto(staging: Staging) {
  const states = new Map<number, string>();
  const localities = new Map<number, { name: string; stateId: number }>();
  const cepCounts = new Map<number, number>();

  const ceps: Layout = {
    name: 'CEP Aberto CEPs',
    columns: ['cep', 'street', 'complement', 'district', 'city_id', 'state_id'],
    resembles: (cells) => !!(toCep(cells[0]) && toInteger(cells[4]) && toInteger(cells[5])),
    take(cells) {
      const [cep, locality] = [toCep(cells[0]), toInteger(cells[4])];
      if (!cep) return reasons.cep;
      if (!locality) return reasons.id;
      const street = withoutDoorNumber(toName(cells[1]));
      staging.add('aberto', [cep, locality, street, toName(cells[3]), streetKey(street)]);
      cepCounts.set(locality, (cepCounts.get(locality) ?? 0) + 1);
    },
  };

  const cityList: Layout = {
    name: 'CEP Aberto cities',
    columns: ['id', 'name', 'state_id'],
    resembles: ([id, name = '', stateId]) =>
      !!(toInteger(id) && /\p{L}/u.test(name) && toInteger(stateId)),
    take(cells) {
      const [id, stateId] = [toInteger(cells[0]), toInteger(cells[2])];
      if (!id || !stateId) return reasons.id;
      localities.set(id, { name: toName(cells[1]), stateId });
    },
  };

  const stateList: Layout = {
    name: 'CEP Aberto states',
    columns: ['id', 'name', 'uf'],
    resembles: ([id, , state]) => !!toInteger(id) && field.state.safeParse(state).success,
    take(cells) {
      const [id, state] = [toInteger(cells[0]), field.state.safeParse(cells[2]).data];
      if (!id || !state) return reasons.id;
      states.set(id, state);
    },
  };

  /** A locality is a municipality, or "District (Municipality)". */
  function resolve(id: number) {
    const { name = '', stateId = 0 } = localities.get(id) ?? {};
    const [, district = '', city = name] = /^(.*?) ?\(([^()]+)\)$/.exec(name) ?? [];
    const municipality = bundledMunicipalities().named(city, states.get(stateId) ?? '');
    return municipality && [id, municipality.code, district];
  }

  /** Stages the localities, and returns how many CEPs belong to none. */
  function finish(): number {
    const parts = { 'the CEP files': cepCounts, 'cities.csv': localities, 'states.csv': states };
    const missing = Object.entries(parts).flatMap(([name, rows]) => (rows.size ? [] : [name]));
    if (missing.length === 1 || missing.length === 2) {
      throw new ImportError(
        `CEP Aberto's dump is read as a whole: name ${missing.join(' and ')} in the same command.`,
      );
    }
    let orphans = 0;
    for (const [id, count] of cepCounts) {
      const locality = resolve(id);
      if (locality) staging.add('localities', locality);
      else orphans += count;
    }
    return orphans;
  }

  return { ceps, layouts: [ceps, cityList, stateList], finish };
}
