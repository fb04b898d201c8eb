import { field } from '@partiu/contract';
import { lazy } from '../bundled/dataFile';
import { bundledMunicipalities } from '../bundled/municipalities';
import { streetKey, withoutDoorNumber } from '../names';
import { reasons, toCep, toInteger, toName } from './cells';
import { ImportError } from './errors';
import { AUTHORITY, type Layout } from './layout';
import { NULL, type Staging } from './staging';

/** CEP Aberto's dump: CEP files that refer to a list of cities, which refers to a list of states. */
export function cepAberto(staging: Staging) {
  const states = new Map<number, string>();
  const cities = new Map<number, { name: string; stateId: number }>();

  /** A city is a municipality, "District (Municipality)", or now and then a bare district. */
  const localities = lazy(() => {
    if (cities.size === 0 || states.size === 0) {
      throw new ImportError(
        "it needs the dump's cities.csv and states.csv. Name them in the same command.",
      );
    }
    return new Map(
      [...cities].flatMap(([id, { name, stateId }]) => {
        const state = states.get(stateId);
        if (!state) return [];
        const [, district = '', city = name] = /^(.*?) ?\(([^()]+)\)$/.exec(name) ?? [];
        return [[id, { district, municipality: bundledMunicipalities().named(city, state)?.code }]];
      }),
    );
  });

  const ceps: Layout = {
    name: 'CEP Aberto CEPs',
    columns: ['cep', 'street', 'complement', 'district', 'city_id', 'state_id'],
    resembles: (cells) => !!(toCep(cells[0]) && toInteger(cells[4]) && toInteger(cells[5])),
    take(cells) {
      const [cep, locality] = [toCep(cells[0]), localities().get(toInteger(cells[4]) ?? 0)];
      if (!cep) return reasons.cep;
      if (!locality) return reasons.locality;
      const street = withoutDoorNumber(toName(cells[1]));
      const district = toName(cells[3]) || locality.district;
      staging.add('postcodes', [
        cep,
        locality.municipality ?? NULL,
        AUTHORITY.abertoNames,
        street,
        district,
        streetKey(street),
      ]);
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
      cities.set(id, { name: toName(cells[1]), stateId });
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

  return { ceps, lists: [cityList, stateList] };
}
