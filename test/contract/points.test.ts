import { maxChallengePoints, parseQrPayload } from '@partiu/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const id = '019b9f3a-7c10-7d2e-8f41-0a1b2c3d4e5f';
const hmac = '0123456789abcdef'.repeat(2);
const payload = `ci:${id}:30071340:${hmac}`;

test('reads a check-in payload', () => {
  expect(parseQrPayload(payload)).toEqual({ id, bucket: 30071340, hmac });
});

test.each([
  '',
  'https://example.com/cardapio',
  '00020126360014BR.GOV.BCB.PIX0114+55119999999995204000053039865802BR6304ABCD',
  `${payload}\n`,
  `${payload}:more`,
  `https://example.com/${payload}`,
  `ci:${id}:030071340:${hmac}`,
  `ci:${id}:-1:${hmac}`,
  `ci:${id}:1e9:${hmac}`,
  `ci:${id}:${'9'.repeat(20)}:${hmac}`,
  `ci:${id}:30071340:${hmac.slice(1)}`,
  `ci:venue:30071340:${hmac}`,
])('does not take %j for one', (text) => {
  expect(parseQrPayload(text)).toBeUndefined();
});

test('a damaged payload is refused or read exactly as it stands', () => {
  const damage = fc.tuple(
    fc.nat(payload.length),
    fc.nat(3),
    fc.string({ unit: 'binary-ascii', maxLength: 2 }),
  );
  fc.assert(
    fc.property(damage, ([at, cut, insert]) => {
      const text = payload.slice(0, at) + insert + payload.slice(at + cut);
      const read = parseQrPayload(text);
      return (
        !read || (read.hmac.length === 32 && `ci:${read.id}:${read.bucket}:${read.hmac}` === text)
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a challenge pays at most 100 a check-in and 500 in all', () => {
  expect([1, 4, 5, 6].map(maxChallengePoints)).toEqual([100, 400, 500, 500]);
});
