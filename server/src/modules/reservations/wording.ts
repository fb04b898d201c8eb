import { localStartOf, type Language } from '@partiu/contract';
import type { Wording } from '../notifications/notify';
import { spokenTime } from '../notifications/spokenTime';
import type { Ticket } from './guestView';

type Table = Pick<Ticket, 'venueName' | 'date' | 'slot' | 'partySize'> & { reason?: string | null };

/** A title, and what follows the sentence that says which table it is. */
type Lines = Record<Language, readonly [title: string, ending: string]>;

export function tableWording(lines: Lines, table: Table): Wording {
  const { venueName, partySize, reason } = table;
  const when = spokenTime(localStartOf(table.date, table.slot));
  const say = (language: Language, tableFor: string, quoting: string) => {
    const [title, ending] = lines[language];
    const which = `${venueName}: ${tableFor} ${partySize}, ${when[language]}.`;
    return { title, body: `${which} ${reason ? `${quoting}: “${reason}”` : ending}` };
  };
  return {
    'pt-BR': say('pt-BR', 'mesa para', 'Recado da equipe'),
    en: say('en', 'table for', 'The venue says'),
  };
}

const toGuest = {
  approved: {
    'pt-BR': ['Reserva confirmada', 'Partiu!'],
    en: ['Reservation approved', 'See you there!'],
  },
  declined: {
    'pt-BR': ['Reserva recusada', 'Que tal outro horário?'],
    en: ['Reservation declined', 'How about another time?'],
  },
  expired: {
    'pt-BR': ['Seu pedido expirou', 'O lugar não respondeu a tempo.'],
    en: ['Your request expired', 'The venue did not answer in time.'],
  },
  called_off: {
    'pt-BR': ['O lugar cancelou sua reserva', 'Sentimos muito.'],
    en: ['The venue called off your table', 'We are sorry.'],
  },
  reminder: {
    'pt-BR': ['Sua mesa é daqui a pouco', 'Não vai dar? Cancele e libere o lugar.'],
    en: ['Your table is coming up', 'Can’t make it? Cancel to free the place.'],
  },
} satisfies Record<string, Lines>;

const toStaff = {
  requested: {
    'pt-BR': ['Novo pedido de reserva', 'Aprove ou recuse no app.'],
    en: ['New reservation request', 'Approve or decline it in the app.'],
  },
  booked: {
    'pt-BR': ['Nova reserva', 'Confirmada automaticamente.'],
    en: ['New reservation', 'It was approved automatically.'],
  },
  unanswered: {
    'pt-BR': ['Pedido ainda sem resposta', 'Responda antes que ele expire.'],
    en: ['A request is still waiting', 'Answer it before it expires.'],
  },
} satisfies Record<string, Lines>;

export type GuestTopic = keyof typeof toGuest;
export type StaffTopic = keyof typeof toStaff;

export const guestWording = (topic: GuestTopic, table: Table) =>
  tableWording(toGuest[topic], table);

export const staffWording = (topic: StaffTopic, table: Table) =>
  tableWording(toStaff[topic], table);
