import type { points as portuguese } from '../pt-BR/points';

export const points: typeof portuguese = {};
