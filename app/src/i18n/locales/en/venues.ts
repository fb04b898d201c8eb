import type { venues as portuguese } from '../pt-BR/venues';

export const venues: typeof portuguese = {};
