import { field } from '@partiu/contract';
import { expect, test } from 'vitest';

test.each(['a\0', 'a\ud83c', '\udf89a', 'a\u0007', 'a\u001b[2J', 'a\u007f'])(
  '%j is not text',
  (value) => {
    expect(field.text(10).safeParse(value).success).toBe(false);
  },
);

test.each(['a\r\n\tb', 'Açaí', '👩‍👩‍👧', '🇧🇷', '寿司', '<b>&amp;'])(
  '%j is text, and is kept as typed',
  (value) => {
    expect(field.text(10).parse(value)).toBe(value);
  },
);

test('a name is put on one line', () => {
  expect(field.line().parse(' Bar\r\n do\u2028Zé ')).toBe('Bar do Zé');
});

test.each(['', ' \n', '\u200b', '\u200d \u2060', '\u3164'])(
  '%j shows nothing, so it is no name',
  (value) => {
    expect(field.line().safeParse(value).error.issues).toMatchObject([{ code: 'too_small' }]);
  },
);
