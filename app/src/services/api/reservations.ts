import { endpoints } from '@partiu/contract';
import { api, itemsOf, pagedRead, read, write } from '.';

const tickets = { tags: ['reservations'], keepOffline: true } as const;
const upcoming = { when: 'upcoming' } as const;

const reads = api.injectEndpoints({
  endpoints: (build) => ({
    listSlots: read(build, endpoints.listSlots, { tags: ['slots'] }),
    listReservations: pagedRead(build, endpoints.listReservations, tickets),
    getReservation: read(build, endpoints.getReservation, tickets),
    listWaitlist: read(build, endpoints.listWaitlist, { tags: ['waitlist'], keepOffline: true }),
  }),
});

export const { useListSlotsQuery, useListReservationsInfiniteQuery, useListWaitlistQuery } = reads;

/** Until its own answer comes it is the list's copy, so a ticket opens at once, and with no signal. */
export function useReservation(id: string) {
  const query = reads.useGetReservationQuery({ id });
  const list = reads.endpoints.listReservations.useInfiniteQueryState(upcoming);
  const listed = itemsOf(list.currentData).find((reservation) => reservation.id === id);
  return { ...query, currentData: query.currentData ?? listed };
}

export const {
  useCreateReservationMutation,
  useMoveReservationMutation,
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    createReservation: write(build, endpoints.createReservation, {
      refreshes: ['reservations', 'slots', 'waitlist', 'me'],
    }),
    moveReservation: write(build, endpoints.moveReservation, {
      refreshes: ['reservations', 'slots', 'tonight'],
    }),
    // Its refusal can mean that a place is free after all.
    joinWaitlist: write(build, endpoints.joinWaitlist, {
      refreshes: ({ eventId }) => ['waitlist', eventId ? 'events' : 'slots'],
    }),
    leaveWaitlist: write(build, endpoints.leaveWaitlist, { refreshes: ['waitlist'] }),
  }),
});
