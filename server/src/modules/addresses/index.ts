import type { addressEndpoints } from '@partiu/contract';
import { wholeList } from '../../db/paging';
import { defineModule } from '../../module';
import { refuse } from '../../refusal';
import { bundledCeps } from '../postcodes/bundled/ceps';
import { suggestCities } from '../postcodes/cities';
import { geocode } from '../postcodes/geocode';
import { lookUpCep } from '../postcodes/lookup';
import { createAddress, deleteAddress, listAddresses, updateAddress } from './savedAddresses';

export const addresses = defineModule<typeof addressEndpoints>({
  lookUpCep: async ({ db }, { cep }) =>
    (await lookUpCep(db, cep)) ?? refuse('NOT_FOUND', 'That CEP is not known.'),

  async geocode({ db }, query) {
    const places = await geocode(db, query);
    if (places.length > 1) {
      const states = places.map(({ state }) => state).sort();
      refuse(
        'INVALID_INPUT',
        `state: needed, because ${states.join(', ')} each have a city of that name`,
      );
    }
    return places[0] ?? refuse('NOT_FOUND', 'That city is not known.');
  },

  async suggestCities(_, { q, state, cep }) {
    const cities = suggestCities(q, state ?? bundledCeps().stateOf(Number(cep)));
    return wholeList(cities.map((city) => ({ city: city.name, state: city.state })));
  },

  listAddresses,
  createAddress,
  updateAddress,
  deleteAddress,
});
