import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { UserContext } from '../../context';
import { compileOnce } from '../../db/compileOnce';
import { refuse } from '../../refusal';
import { idIs } from './conditions';
import { heldTable, ticketColumns } from './guestView';
import { applyMove } from './moves';
import { readLoads, type SlotKey } from './slotLoads';
import { checkDate, planColumns, slotsOf } from './slots';

export interface TableRequest extends SlotKey {
  partySize: number;
}

const venueToBook = compileOnce(
  (db, venueId: string, date: string, slot: string, userId: string, now: Date) => {
    const ofSlot = readLoads({ db, now }, venueId)
      .where('date', '=', date)
      .where('slot', '=', slot);
    return db
      .selectFrom('venues')
      .select([...ticketColumns, ...planColumns, 'maxParty', 'autoApproveUpTo'])
      .select([
        jsonArrayFrom(ofSlot).as('loads'),
        jsonObjectFrom(heldTable({ db, now }, { userId, venueId, date })).as('held'),
      ])
      .where('id', '=', venueId)
      .where('listed', '=', true)
      .forKeyShare();
  },
);

/** The rules that a guest's request must pass, to book or to wait. Capacity is left to the caller. */
export async function checkRequest(ctx: UserContext, request: TableRequest) {
  const { venueId, date } = request;
  const { db, now, user } = ctx;
  const { rows } = await db.executeQuery(
    venueToBook(db, venueId, date, request.slot, user.id, now),
  );
  const venue = rows[0] ?? refuse('NOT_FOUND');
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
