import { randomInt } from 'node:crypto';
import { limits } from '@partiu/contract';

/** Without 0 O Q D, 1 I L, 2 Z, 5 S, 8 B, G, U and V, which get mixed up across a dark counter. */
const ALPHABET = '34679ACEFHJKMNPRTWXY';

export const randomCode = () =>
  Array.from(
    { length: limits.redemptionCodeLength },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');

export const normaliseCode = (typed: string) => typed.replace(/[\s\p{Dash}]/gu, '').toUpperCase();
