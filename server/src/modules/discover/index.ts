import type { discoverEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { addFavourite, listFavourites, removeFavourite } from './favourites';
import { searchVenues } from './searchVenues';
import { getUsualCrowd } from './usualCrowd';

export const discover = defineModule<typeof discoverEndpoints>({
  searchVenues,
  getUsualCrowd,
  listFavourites,
  addFavourite,
  removeFavourite,
});
