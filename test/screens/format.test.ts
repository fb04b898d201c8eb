import { i18n } from '@partiu/app/src/i18n';
import { failureSentence } from '@partiu/app/src/i18n/failureSentence';
import { withSentences } from '@partiu/app/src/i18n/withSentences';
import {
  formatAge,
  formatCountdown,
  formatDay,
  formatDistance,
  formatMoney,
} from '@partiu/app/src/utils/format';
import { field } from '@partiu/contract';
import { z } from 'zod';

const plain = (text) => text.replaceAll('\u00a0', ' ');
const now = new Date('2027-01-07T22:00:00Z');
const minutesOn = (minutes) => new Date(now.getTime() + minutes * 60_000).toISOString();

test.each(
  [
    [() => formatMoney(123450), 'R$ 1.234,50', 'R$ 1.234,50'],
    [() => formatDistance(0.853), '850 m', '850 m'],
    [() => formatDistance(0.997), '1,0 km', '1.0 km'],
    [() => formatDistance(2.34, true), '~2,3 km', '~2.3 km'],
    [() => formatDistance(19.96), '20 km', '20 km'],
    [() => formatDay('2027-01-07', '2027-01-07'), 'Hoje', 'Today'],
    [() => formatDay('2027-01-01', '2026-12-31'), 'Amanhã', 'Tomorrow'],
    [() => formatDay('2027-01-09', '2027-01-07'), 'sáb, 9 jan', 'Sat, 9 Jan'],
    [() => formatAge(minutesOn(2), now), 'agora', 'now'],
    [() => formatAge(minutesOn(-179), now), 'há 2 h', '2 h ago'],
    [() => formatAge(minutesOn(-1440), now), 'há 1 dia', '1 day ago'],
    [() => formatCountdown(minutesOn(135), now), 'em 2 h 15 min', 'in 2 h 15 min'],
    [() => formatCountdown(minutesOn(-1), now), 'agora', 'now'],
    [
      () => failureSentence({ code: 'FROM_A_NEWER_SERVER' }),
      'Não deu certo agora. Tente de novo.',
      "That didn't work. Try again.",
    ],
  ].map(([say, portuguese, english]) => ({ say, portuguese, english })),
)('says $english', async ({ say, portuguese, english }) => {
  await i18n.changeLanguage('pt-BR');
  expect(plain(say())).toBe(portuguese);
  await i18n.changeLanguage('en');
  expect(plain(say())).toBe(english);
});

test("a form's errors are in the person's language, even those that the contract words itself", async () => {
  await i18n.changeLanguage('pt-BR');
  const form = z.object({
    name: field.line(),
    phone: field.phone,
    note: field.text(2),
    comment: field.text(9),
    guests: z.number().max(4, 'Cabem 4.'),
  });
  const { error } = await withSentences(form).safeParseAsync({
    name: ' ',
    phone: '12',
    note: 'abc',
    comment: 'a\0',
    guests: 5,
  });
  expect(z.flattenError(error).fieldErrors).toEqual({
    name: ['Preencha este campo.'],
    phone: ['Digite o telefone com DDD.'],
    note: ['Use até 2 caracteres.'],
    comment: ['Confira este campo.'],
    guests: ['Cabem 4.'],
  });
});
