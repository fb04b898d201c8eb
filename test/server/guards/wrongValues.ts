import fc from 'fast-check';
import { bare } from './inputs';
import { edgeOf } from './oddValues';

/** Values that a field must refuse, whatever else the request holds. */
export function wrongFor(whole): unknown[] {
  const { type, format, pattern, items, properties, propertyNames, additionalProperties } =
    bare(whole);
  if (format === 'date') return ['2027-02-30', '0000-01-01', 'hoje'];
  if (format === 'date-time') return ['2027-02-30T20:00:00Z', '2027-03-06T20:00:00', 1e12];
  if (pattern) return ['2027-02-30T20:00', '24:00', 'a\0b'];

  switch (type) {
    case 'boolean':
      return ['talvez'];
    case 'integer':
      return [2 ** 31, -1, 1.5, 'dois'];
    case 'number':
      return [1e308, -1e308, 'NaN'];
    case 'string':
      return ['a\0b', 'a\ud800', ['a', 'b']];
    case 'array':
      return ['a', ...wrongFor(items).map((item) => [item])];
    default: {
      const [good] = fc.sample(edgeOf(whole), { seed: 1, numRuns: 1 });
      const inner = Object.entries(properties ?? { [propertyNames.enum[0]]: additionalProperties });
      return [
        7,
        ...inner.flatMap(([key, schema]) =>
          wrongFor(schema).map((value) => ({ ...good, [key]: value })),
        ),
      ];
    }
  }
}
