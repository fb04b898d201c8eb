import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { UserContext } from '../../context';
import { refuse } from '../../refusal';
import { idIs } from './conditions';
import { heldTable, ticketColumns } from './guestView';
import { applyMove } from './moves';
import { readLoads, type SlotKey } from './slotLoads';
import { checkDate, planColumns, slotsOf } from './slots';

export interface TableRequest extends SlotKey {
  partySize: number;
}

/** The rules that a guest's request must pass, to book or to wait. Capacity is left to the caller. */
export async function checkRequest(ctx: UserContext, request: TableRequest) {
  const { venueId, date } = request;
  const ofSlot = readLoads(ctx, venueId).where('date', '=', date).where('slot', '=', request.slot);
  const venue = await ctx.db
    .selectFrom('venues')
    .select([...ticketColumns, ...planColumns, 'maxParty', 'autoApproveUpTo'])
    .select([
      jsonArrayFrom(ofSlot).as('loads'),
      jsonObjectFrom(heldTable(ctx, { userId: ctx.user.id, venueId, date })).as('held'),
    ])
    .where('id', '=', venueId)
    .where('listed', '=', true)
    .forKeyShare()
    .executeTakeFirstOrThrow();
  checkDate(ctx, venue, date);

  const { loads, held } = venue;
  const slot =
    slotsOf(venue, date, loads, ctx.now).find((offered) => offered.slot === request.slot) ??
    refuse('SLOT_NOT_OFFERED');
  if (slot.reason === 'too_soon') refuse('SLOT_TOO_SOON');
  if (request.partySize > venue.maxParty) refuse('PARTY_TOO_LARGE');

  if (held?.overdue) await applyMove(ctx, 'expire', idIs(held.id));
  else if (held) refuse('DUPLICATE_RESERVATION');

  return { venue, slot };
}
