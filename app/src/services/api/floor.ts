import { endpoints } from '@partiu/contract';
import { api, pagedRead, read, write } from '.';

const book = { tags: ['reservations'], keepOffline: true } as const;
const changesBook = { refreshes: ['reservations', 'slots', 'tonight'] } as const;

export const {
  useGetTonightQuery,
  useListWeekFiguresQuery,
  useListBookingsInfiniteQuery,
  useGetDayBookQuery,
  useCreateBookingMutation,
  useSetAttendanceMutation,
  useCallOffBookingMutation,
  useSetSlotsClosedMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getTonight: read(build, endpoints.getTonight, {
      tags: ['tonight', 'events'],
      keepOffline: true,
    }),
    listWeekFigures: read(build, endpoints.listWeekFigures, {
      tags: ['tonight'],
      keepOffline: true,
    }),
    listBookings: pagedRead(build, endpoints.listBookings, book),
    getDayBook: read(build, endpoints.getDayBook, book),
    createBooking: write(build, endpoints.createBooking, changesBook),
    setAttendance: write(build, endpoints.setAttendance, changesBook),
    callOffBooking: write(build, endpoints.callOffBooking, changesBook),
    setSlotsClosed: write(build, endpoints.setSlotsClosed, changesBook),
  }),
});
