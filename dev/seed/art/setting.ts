import type { Random } from '../random';
import type { Palette } from './palettes';
import type { PlateArt } from './food/plates';
import type { ServingArt } from './food/servings';

/** What a kind of venue puts on its tables. The first of each list is its signature. */
export interface Fare {
  plates: PlateArt[];
  servings: ServingArt[];
  signShows: 'plate' | 'serving';
  /** Takes the place of the usual bottles. */
  backBar?: 'hearth' | 'crockery';
  japanese?: boolean;
}

export interface Setting {
  random: Random;
  palette: Palette;
  fare: Fare;
  seaside: boolean;
}
