import type { reservations as portuguese } from '../pt-BR/reservations';

export const reservations: typeof portuguese = {};
