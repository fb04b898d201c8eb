import { limits, parsePrice, priceText } from '@partiu/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['8,50', 850],
  ['19,90', 1990],
  ['19.90', 1990],
  ['1.234,50', 123450],
  ['R$ 12', 1200],
  ['1,234.50', 123450],
  [' r$8,5 ', 850],
  [',99', 99],
  ['12,', 1200],
  ['0', 0],
  ['1500', 150000],
  ['100.000,00', limits.priceCents],
])('%s is %i cents', (typed, cents) => expect(parsePrice(typed)).toEqual({ cents }));

test.each([
  ['1.500', 'ambiguous'],
  ['12,345', 'ambiguous'],
  ['', 'unreadable'],
  [',', 'unreadable'],
  ['R$', 'unreadable'],
  ['-5', 'unreadable'],
  ['1e3', 'unreadable'],
  ['12 50', 'unreadable'],
  ['1,2,3', 'unreadable'],
  ['1.23,45', 'unreadable'],
  ['9,9999', 'unreadable'],
  ['100000,01', 'tooHigh'],
  ['9'.repeat(400), 'tooHigh'],
])('%s is %s', (typed, problem) => expect(parsePrice(typed)).toEqual({ problem }));

test('every price reads back from the field, and as either language prints it', () => {
  const formats = ['pt-BR', 'en'].map(
    (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'BRL' }),
  );
  fc.assert(
    fc.property(fc.nat(limits.priceCents), (cents) => {
      for (const text of [priceText(cents), ...formats.map((format) => format.format(cents / 100))])
        expect(parsePrice(text)).toEqual({ cents });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('whatever is accepted is a whole number of cents made of the digits typed', () => {
  const keypad = fc.string({ unit: fc.constantFrom(...'0123456789.,R$ -'), maxLength: 9 });
  fc.assert(
    fc.property(keypad, (typed) => {
      const price = parsePrice(typed);
      fc.pre('cents' in price);
      const digits = Number(typed.replace(/\D/g, ''));
      expect([digits, digits * 10, digits * 100]).toContain(price.cents);
    }),
    { seed: 1, numRuns: 500 },
  );
});
