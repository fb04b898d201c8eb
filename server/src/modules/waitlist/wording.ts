import type { Wording } from '../notifications/notify';
import { spokenTime } from '../notifications/spokenTime';
import { tableWording } from '../reservations/wording';

export const tableOpened = (table: Parameters<typeof tableWording>[1]) =>
  tableWording(
    {
      'pt-BR': ['Vagou uma mesa', 'Fica com quem reservar primeiro.'],
      en: ['A table opened up', 'It goes to whoever books first.'],
    },
    table,
  );

export function listOpened(eventName: string, localStart: string): Wording {
  const when = spokenTime(localStart);
  return {
    'pt-BR': {
      title: 'Abriu vaga na lista',
      body: `${eventName}: ${when['pt-BR']}. Fica com quem confirmar primeiro.`,
    },
    en: {
      title: 'A place opened on the list',
      body: `${eventName}: ${when.en}. It goes to whoever confirms first.`,
    },
  };
}
