import {
  field,
  maskCep,
  parseCep,
  parseCoordinates,
  parsePrice,
  parseQrPayload,
  photoIdOf,
} from '@partiu/contract';
import { readCursor, toPage } from '@partiu/server/db/paging';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

const seeded = { seed: 1, numRuns: 300 };
const madeOf = (...pieces: string[]) => fc.string({ unit: fc.constantFrom(...pieces) });

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  madeOf(
    '\0',
    '\ud800',
    '\n',
    ' ',
    '-',
    '.',
    ',',
    ':',
    'ci',
    'R$',
    '0',
    '9',
    '٣',
    '３',
    'e9',
    '9'.repeat(400),
  ),
);

test.each([
  [
    'CEP',
    parseCep,
    z
      .string()
      .regex(/^[0-9]{8}$/)
      .optional(),
  ],
  [
    'price',
    parsePrice,
    z.object({ cents: field.priceCents }).or(z.object({ problem: z.string() })),
  ],
  [
    'position',
    parseCoordinates,
    z.object({ lat: field.latitude, lng: field.longitude }).optional(),
  ],
  ['QR', parseQrPayload, z.undefined()],
  ['photo URL', photoIdOf, z.undefined()],
])('the %s parser gives any text a sound value or none', (_, parse, result) => {
  fc.assert(
    fc.property(anyText, (text) => void result.parse(parse(text))),
    seeded,
  );
});

test('a CEP is read through any spaces, dots and dashes, and only with exactly eight digits', () => {
  const typed = fc.array(fc.tuple(fc.nat(9), madeOf(' ', '\u00a0', '.', '-', '–')), {
    minLength: 7,
    maxLength: 9,
  });
  fc.assert(
    fc.property(typed, (keys) => {
      const [text, digits] = [keys.flat().join(''), keys.map(([digit]) => digit).join('')];
      expect(parseCep(text)).toBe(digits.length === 8 ? digits : undefined);
      expect(parseCep(maskCep(text))).toBe(digits.length < 8 ? undefined : digits.slice(0, 8));
    }),
    seeded,
  );
});

const sortKey = z.tuple([field.instant, field.id]);
const anyKey = fc.tuple(
  fc.date({ min: new Date('2000'), max: new Date('2199'), noInvalidDate: true }),
  fc.uuid(),
);
const cursorAfter = (key) => toPage([key, key], 1, (row) => row).nextCursor;

test('a cursor needs no escaping, and reads back as the key that made it', () => {
  fc.assert(
    fc.property(anyKey, (key) => {
      expect(readCursor(encodeURIComponent(cursorAfter(key)), sortKey)).toEqual(key);
    }),
    seeded,
  );
});

test('a cursor that is made up or cut short is refused as invalid input', () => {
  const forged = fc.oneof(
    anyText.filter(Boolean),
    fc.jsonValue().map(cursorAfter),
    fc
      .tuple(anyKey, fc.integer({ min: 1, max: 80 }))
      .map(([key, length]) => cursorAfter(key).slice(0, length)),
  );
  fc.assert(
    fc.property(forged, (cursor) => {
      expect(() => readCursor(cursor, sortKey)).toThrow(expect.objectContaining({ status: 400 }));
    }),
    seeded,
  );
});
