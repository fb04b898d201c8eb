import { aPerson } from './factories';

/** A guest who has checked in at the venue, and so may review it. */
export async function aVisitor(server, owner, { id }, name?) {
  const guest = await aPerson(server, name);
  await guest.checkIn({ payload: (await owner.getVenueQr({ id })).codes[0].payload });
  return guest;
}
