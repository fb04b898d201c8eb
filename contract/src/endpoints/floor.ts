import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';
import { attendance, reservationCore, reservationStatus, tableInput } from './reservations';

/** A reservation as the venue's staff see it. */
const booking = reservationCore.extend({
  /** The display name, or the name that staff took down. Empty once the account is deleted. */
  guestName: z.string(),
  source: z.enum(['app', 'phone', 'walk_in']),
  /** Earlier nights here on which the guest arrived for a table or checked in. */
  pastVisits: z.number(),
  pastNoShows: z.number(),
});
export type Booking = z.input<typeof booking>;

const dayBook = field.pageOf(booking).extend({
  date: z.string(),
  today: z.string(),
  slotCapacity: z.number(),
  slots: z.array(
    z.object({
      slot: z.string(),
      startsAt: field.instant,
      booked: z.number(),
      /** Closed to the app. Staff can still book it. */
      closed: z.boolean(),
      /** False for a slot that is listed only because it still has reservations. */
      offered: z.boolean(),
    }),
  ),
});
export type DayBook = z.input<typeof dayBook>;

export const floorEndpoints = defineEndpoints({
  listBookings: {
    method: 'GET',
    path: '/venues/:id/reservations',
    access: 'staff',
    summary: "List a venue's reservations, soonest first. With a date, the day comes whole",
    input: field.paging.extend({
      status: reservationStatus.optional(),
      date: field.date.optional(),
    }),
    output: field.pageOf(booking),
  },
  getDayBook: {
    method: 'GET',
    path: '/venues/:id/day-book',
    access: 'staff',
    summary: "A service day's slots and reservations; today's by default",
    input: z.object({ date: field.date.optional() }),
    output: dayBook,
  },
  createBooking: {
    method: 'POST',
    path: '/venues/:id/reservations',
    access: 'staff',
    creates: true,
    summary: 'Take a booking by phone or at the door',
    input: tableInput.extend({
      source: z.enum(['phone', 'walk_in']),
      fullName: field.line(),
      phone: field.phone.nullish(),
      note: field.text(limits.note).optional(),
    }),
    output: booking,
    errors: ['DATE_OUT_OF_RANGE', 'SLOT_NOT_OFFERED', 'SLOT_FULL'],
  },
  setAttendance: {
    method: 'PUT',
    path: '/reservations/:id/attendance',
    access: 'staff',
    summary: 'Mark a table as arrived or a no-show; null undoes it',
    input: z.object({ attendance: attendance.nullable() }),
    output: booking,
    errors: ['INVALID_STATUS_CHANGE'],
  },
  callOffBooking: {
    method: 'POST',
    path: '/reservations/:id/call-off',
    access: 'staff',
    summary: 'Call off a table, with a reason that the guest receives',
    input: z.object({ reason: field.text(limits.note).min(1) }),
    output: booking,
    errors: ['INVALID_STATUS_CHANGE'],
  },
  setSlotsClosed: {
    method: 'PUT',
    path: '/venues/:id/closed-slots',
    access: 'staff',
    summary:
      'Close or reopen one slot of a day, or all that are left of it. Guests keep their tables',
    input: z.object({ date: field.date, slot: field.clockTime.optional(), closed: z.boolean() }),
    output: dayBook,
    errors: ['DATE_OUT_OF_RANGE', 'SLOT_NOT_OFFERED'],
  },
});
