import type { events as portuguese } from '../pt-BR/events';

export const events: typeof portuguese = {};
