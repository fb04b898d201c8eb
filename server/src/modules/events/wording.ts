import { toLocal } from '../../venueTime';
import type { Wording } from '../notifications/notify';
import { spokenTime } from '../notifications/spokenTime';
import type { EventRecord } from './eventRecord';

/** All that a list can be told about its event, by topic. */
export function wordingsFor(event: EventRecord) {
  const { name, venueName, address, cancelReason } = event;
  const { 'pt-BR': quando, en: when } = spokenTime(toLocal(event.startsAt, event.timeZone));
  const reason = (label: string) => (cancelReason ? ` ${label}: ${cancelReason}` : '');

  return {
    rescheduled: {
      'pt-BR': { title: `Novo horário: ${name}`, body: `Agora é ${quando}. Endereço: ${address}.` },
      en: { title: `New time: ${name}`, body: `It is now on ${when}. Address: ${address}.` },
    },
    relocated: {
      'pt-BR': {
        title: `Novo endereço: ${name}`,
        body: `Anota aí: ${address}. O horário é o mesmo: ${quando}.`,
      },
      en: { title: `New address: ${name}`, body: `It is now at ${address}, still on ${when}.` },
    },
    changed: {
      'pt-BR': {
        title: `Novo horário e endereço: ${name}`,
        body: `Agora é ${quando}. Novo endereço: ${address}.`,
      },
      en: { title: `New time and address: ${name}`, body: `It is now on ${when}, at ${address}.` },
    },
    cancelled: {
      'pt-BR': {
        title: `Evento cancelado: ${name}`,
        body: `${venueName} cancelou o evento de ${quando}.${reason('Motivo')}`,
      },
      en: {
        title: `Event cancelled: ${name}`,
        body: `${venueName} cancelled the event on ${when}.${reason('Reason')}`,
      },
    },
    reminder: {
      'pt-BR': {
        title: `Tá chegando: ${name}`,
        body: `Seu nome está na lista para ${quando}. Endereço: ${address}. Não vai mais? Saia da lista e libere a vaga.`,
      },
      en: {
        title: `Coming up: ${name}`,
        body: `You are on the list for ${when}. Address: ${address}. Can't make it? Leave the list to free your place.`,
      },
    },
  } satisfies Record<string, Wording>;
}

export type Topic = keyof ReturnType<typeof wordingsFor>;
