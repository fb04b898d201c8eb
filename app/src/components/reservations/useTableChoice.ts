import { field, isBookableDate, serviceDayOf, type Venue } from '@partiu/contract';
import { useState } from 'react';
import type { ReservationsParams } from '../../navigation/routes/reservations';
import { useListSlotsQuery } from '../../services/api/reservations';

const USUAL_PARTY = 2;

/**
 * The day, slot and party size being chosen. What was wished for (it can come from an old link)
 * counts only while the venue can still give it.
 */
export function useTableChoice(
  { venueId, ...fromLink }: ReservationsParams['Reserve'],
  venue: Venue | undefined,
) {
  const [wish, setWish] = useState<typeof fromLink>({
    ...fromLink,
    date: field.date.safeParse(fromLink.date).data,
  });
  const outOfRange = venue && wish.date && !isBookableDate(wish.date, serviceDayOf(venue.localNow));
  // With no date the server answers for its today, so the slots need not wait for the venue.
  const date = outOfRange ? undefined : wish.date;
  const slots = useListSlotsQuery({ id: venueId, date });

  const day = slots.currentData;
  const isFree = day?.items.some(({ slot, available }) => available && slot === wish.slot);
  const party = Math.max(1, Math.trunc(wish.partySize || USUAL_PARTY));
  return {
    slots,
    date: day?.date ?? date,
    slot: isFree && !day?.myReservationId ? wish.slot : undefined,
    partySize: Math.min(party, venue?.maxParty ?? party),
    choose: (change: typeof wish) => setWish((before) => ({ ...before, ...change })),
  };
}

export type TableChoice = ReturnType<typeof useTableChoice>;
