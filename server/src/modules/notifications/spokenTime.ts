import type { Language } from '@partiu/contract';

const dayIn = (locale: string) =>
  new Intl.DateTimeFormat(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
const [portuguese, english] = [dayIn('pt-BR'), dayIn('en-GB')];

/** A venue's `YYYY-MM-DDTHH:MM` for use in a sentence: "sexta-feira, 5 de março, às 20:00". */
export function spokenTime(local: string): Record<Language, string> {
  const [day, time] = [new Date(local.slice(0, 10)), local.slice(11)];
  return {
    'pt-BR': `${portuguese.format(day)}, às ${time}`,
    en: `${english.format(day)} at ${time}`,
  };
}
