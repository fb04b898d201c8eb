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

/** A published venue with an owner of its own. */
export async function aPlace(server: Stage, changes = {}) {
  const owner = await aPerson(server, 'Zé Ribeiro');
  return { ...(await aVenue(owner, changes)), owner };
}

/** What the venue's QR shows just now, or its event's. */
export async function qrOf({ id, owner }, event?) {
  const { codes } = await (event ? owner.getEventQr({ id: event.id }) : owner.getVenueQr({ id }));
  return codes[0].payload;
}

export const visit = async (guest: Person, place, event?) =>
  guest.checkIn({ payload: await qrOf(place, event) });

/** A guest who has checked in at the venue, and so may review it. */
export async function aVisitor(server: Stage, place, name?) {
  const guest = await aPerson(server, name);
  await visit(guest, place);
  return guest;
}
