import { randomUUID } from 'node:crypto';
import type { Person, Stage } from '../../dev/server/stage';

export const PAULISTA = { lat: -23.5648, lng: -46.6519 };

const KM_PER_DEGREE = 111.195;
export const kmNorthOf = ({ lat, lng }, km) => ({ lat: lat + km / KM_PER_DEGREE, lng });

export const anEmail = () => `${randomUUID()}@partiu.test`;

export const aPerson = (server: Stage, name = 'Ana Souza', language?) =>
  server.signIn(anEmail(), name, language);

export const people = (server: Stage, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => aPerson(server, `Pessoa ${index + 1}`)));

/** A published bar on Avenida Paulista with no stated hours, so its slots are offered every day. */
export async function aVenue(owner: Person, { published = true, ...changes } = {}) {
  const { id } = await owner.createVenue({
    name: 'Bar do Zé',
    category: 'bar',
    street: 'Avenida Paulista',
    number: '900',
    district: 'Bela Vista',
    city: 'São Paulo',
    state: 'SP',
    ...PAULISTA,
    slots: ['19:00', '20:00', '21:00', '00:30'],
    slotCapacity: 2,
    maxParty: 6,
    ...changes,
  });
  return owner.updateVenue({ id, published });
}
