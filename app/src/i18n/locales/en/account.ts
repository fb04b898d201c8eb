import type { account as portuguese } from '../pt-BR/account';

export const account: typeof portuguese = {};
