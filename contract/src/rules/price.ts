import { limits } from '../limits';

type PriceProblem = 'unreadable' | 'ambiguous' | 'tooHigh';

const WHOLE = /^\d+$/;
const WITH_CENTS = /^(\d*[.,]|[1-9]\d{0,2}(\.\d{3})+,|[1-9]\d{0,2}(,\d{3})+\.)(\d{0,2})$/;
/** `1.500` is fifteen hundred to one person and one and a half to another. */
const THOUSANDS_OR_CENTS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a price as people type it. A keypad may offer only a comma or only a point, so both mark the cents. */
export function parsePrice(typed: string): { cents: number } | { problem: PriceProblem } {
  const text = typed.replace(/^\s*R?\$/i, '').trim();
  if (THOUSANDS_OR_CENTS.test(text)) return { problem: 'ambiguous' };

  const parts = WITH_CENTS.exec(WHOLE.test(text) ? `${text},` : text);
  if (!parts || !/\d/.test(text)) return { problem: 'unreadable' };
  const [, reais = '', , , centavos = ''] = parts;
  const cents = Number(reais.replace(/\D/g, '') + centavos.padEnd(2, '0'));
  return cents > limits.priceCents ? { problem: 'tooHigh' } : { cents };
}

/** A price as a field shows it: `1234,50`. */
export const priceText = (cents: number) =>
  `${Math.floor(cents / 100)},${String(cents % 100).padStart(2, '0')}`;
