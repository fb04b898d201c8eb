import type { floorEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { listBookings } from './bookings';
import { callOffBooking, setAttendance } from './changeBooking';
import { createBooking } from './createBooking';
import { getDayBook, setSlotsClosed } from './dayBook';

/** Reservations from the venue's side. */
export const floor = defineModule<typeof floorEndpoints>({
  listBookings,
  getDayBook,
  createBooking,
  setAttendance,
  callOffBooking,
  setSlotsClosed,
});
