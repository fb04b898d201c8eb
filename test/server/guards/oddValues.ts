import fc from 'fast-check';
import { bare } from './inputs';

/** `FUZZ_SEED` tries other values, and `FUZZ_SCALE` that many times more of them. */
export const runs = (count: number) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: count * Number(process.env.FUZZ_SCALE ?? 1),
  // A call changes the server, so a smaller failing case could not be trusted.
  endOnFailure: true,
});

const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

export const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\ud800',
    '\udc00b',
    '%',
    '_',
    '\\',
    "'; --",
    '$1',
    '{a,"b"}',
    'NULL',
    '(*[',
    '<img src=x>',
    '{{title}}',
    '__proto__',
    'constructor',
    'a\r\nb',
    '\u0301',
    '\u200b',
    '\u202eabc',
    'İß',
    'ﷺ'.repeat(80),
    '％＿＼',
    '🎉',
    '../..',
  ),
  fc.string({ unit: 'binary', maxLength: 12 }),
);
const oddNumbers = [
  0,
  -1,
  0.5,
  5e-324,
  -1e-200,
  1e-160,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  1e308,
  -1e308,
];
const dates = [
  '2027-03-05',
  '2027-03-06',
  '2027-05-04',
  '2000-01-01',
  '2199-12-31',
  '2028-02-29',
  '2027-02-30',
  '0000-01-01',
];
const instants = [
  '2027-03-06T01:00:00.123456789Z',
  '2027-03-07T00:00:00+23:59',
  '2000-01-01T00:00:00+14:00',
  '2199-12-31T23:59:59-23:59',
  '2027-03-06T23:59:60Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '2027-02-30T20:00:00Z',
  '+275760-09-13T00:00:00Z',
];

export const anyValue = fc.oneof(
  oddText,
  fc.constantFrom(null, true, [], {}, [[]], [null], NO_SUCH_ID, ...oddNumbers),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The shape of a real cursor, a sort key that ends in an id, with values that no list gave out. */
export const forgedCursor = fc
  .oneof(
    fc.tuple(fc.constantFrom(...oddNumbers, ...instants)),
    fc.tuple(fc.constantFrom(...dates), fc.constantFrom(...oddNumbers)),
    fc.array(anyValue, { maxLength: 2 }),
  )
  .chain((key) => {
    const sortKey = [...key, NO_SUCH_ID];
    return fc.constantFrom(
      sortKey,
      sortKey,
      { visited: true, key: sortKey },
      { visited: false, key: sortKey },
      key[0] ?? null,
    );
  })
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const patterned = [
  '000000',
  '00:00',
  '04:59',
  '05:00',
  '20:00',
  '23:59',
  '00000000',
  '99999999',
  '69005040',
  'AC',
  'SP',
  '+55 (11) 95555-0000',
  ...dates.map((date) => `${date}T23:59`),
];
const byFormat = {
  date: dates,
  'date-time': instants,
  uuid: [NO_SUCH_ID, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  email: ['a@partiu.test', " O'Neil+x@Partiu.test ", `${'a'.repeat(240)}@partiu.test`],
};
const zones = [
  'UTC',
  'asia/tokyo',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
  'Etc/GMT+12',
  'Brazil/Acre',
  'BET',
  'SystemV/AST4',
  'Factory',
  '-03:00',
  'Mars/Olympus',
];

/** Values at the edges of what a schema takes, most of which get past validation to the handler. */
export function edgeOf(whole, key = ''): fc.Arbitrary<unknown> {
  if (whole.anyOf) return fc.oneof(...whole.anyOf.map((choice) => edgeOf(choice, key)));
  const schema = bare(whole);
  const { type, format, pattern, maxLength = 40, minimum = 0, maximum = 2 ** 31 } = schema;
  if (key === 'cursor') return forgedCursor;
  if (key === 'timeZone') return fc.constantFrom(...zones);
  if (schema.enum || format) return fc.constantFrom(...(schema.enum ?? byFormat[format]));
  if (pattern)
    return fc.constantFrom(...patterned.filter((text) => new RegExp(pattern).test(text)));

  switch (type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.constantFrom(minimum, minimum + 1, maximum);
    case 'number':
      return fc.oneof(
        fc.constantFrom(minimum, maximum, 0, 5e-324, 1e-160),
        fc.double({ min: minimum, max: maximum, noNaN: true }),
      );
    case 'string':
      return fc.oneof(
        { weight: 3, arbitrary: oddText },
        fc.constantFrom('🎉'.repeat(maxLength), 'ﷺ'.repeat(maxLength)),
      );
    case 'array':
      return fc.array(edgeOf(schema.items), { maxLength: 3 });
    default:
      return schema.properties
        ? fc.record(
            Object.fromEntries(
              Object.entries(schema.properties).map(([name, inner]) => [name, edgeOf(inner, name)]),
            ),
          )
        : fc.dictionary(edgeOf(schema.propertyNames), edgeOf(schema.additionalProperties));
  }
}
