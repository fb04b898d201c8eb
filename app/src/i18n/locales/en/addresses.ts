import type { addresses as portuguese } from '../pt-BR/addresses';

export const addresses: typeof portuguese = {};
