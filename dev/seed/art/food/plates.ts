import { japanese } from './japanese';
import { mains } from './mains';
import { snacks } from './snacks';

/** Dishes seen from above, centred on the origin and about 200 wide. */
export const plates = { ...mains, ...japanese, ...snacks };

export type PlateArt = keyof typeof plates;
