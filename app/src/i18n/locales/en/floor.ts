import type { floor as portuguese } from '../pt-BR/floor';

export const floor: typeof portuguese = {};
