import { aPerson } from './factories';
import { visit } from './points';

/** A guest who has checked in at the venue, and so may review it. */
export async function aVisitor(server, owner, { id }, name?) {
  const guest = await aPerson(server, name);
  await visit(guest, { id, owner });
  return guest;
}
