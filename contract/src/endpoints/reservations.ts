import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';
import { contactInput } from './accounts';

export const reservationStatus = z.enum([
  'pending',
  'approved',
  'declined',
  'cancelled',
  'expired',
]);
export type ReservationStatus = z.input<typeof reservationStatus>;

export const attendance = z.enum(['arrived', 'no_show']);
export type Attendance = z.input<typeof attendance>;

export const reservationCore = z.object({
  id: z.string(),
  /** Null for a booking that the venue took itself. */
  userId: z.string().nullable(),
  venueId: z.string(),
  date: z.string(),
  slot: z.string(),
  startsAt: field.instant,
  partySize: z.number(),
  note: z.string(),
  fullName: z.string().nullable(),
  phone: z.string().nullable(),
  status: reservationStatus,
  reason: z.string().nullable(),
  cancelledBy: z.enum(['guest', 'venue']).nullable(),
  attendance: attendance.nullable(),
  createdAt: field.instant,
  updatedAt: field.instant,
});

const reservation = reservationCore.extend({
  venue: z.object({
    name: z.string(),
    photo: z.string().nullable(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    phone: z.string().nullable(),
  }),
});
export type Reservation = z.input<typeof reservation>;

const slot = z.object({
  slot: z.string(),
  startsAt: field.instant,
  available: z.boolean(),
  /** Why it is not available. */
  reason: z.enum(['full', 'closed', 'too_soon']).nullable(),
});
export type Slot = z.input<typeof slot>;

const slotsOfDay = field.pageOf(slot).extend({
  date: z.string(),
  today: z.string(),
  /** When this day has nothing left: the next one that does. */
  nextDate: z.string().nullable(),
  /** The table that the caller already holds here on this day. */
  myReservationId: z.string().nullable(),
});
export type SlotsOfDay = z.input<typeof slotsOfDay>;

export const tableInput = z.object({
  date: field.date,
  slot: field.clockTime,
  partySize: field.count(1, limits.partySize),
});

/** Any party above the venue's own limit is PARTY_TOO_LARGE, however far above. */
const guestTableInput = tableInput.extend({ partySize: z.int32().min(1), venueId: field.id });

const waitlistEntry = z.object({
  id: z.string(),
  venueId: z.string(),
  eventId: z.string().nullable(),
  /** The venue's name, or the event's. */
  name: z.string(),
  date: z.string().nullable(),
  slot: z.string().nullable(),
  partySize: z.number().nullable(),
  startsAt: field.instant,
  localStartsAt: z.string(),
  createdAt: field.instant,
});
export type WaitlistEntry = z.input<typeof waitlistEntry>;

const bookingErrors = [
  'DATE_OUT_OF_RANGE',
  'SLOT_NOT_OFFERED',
  'SLOT_TOO_SOON',
  'PARTY_TOO_LARGE',
  'DUPLICATE_RESERVATION',
] as const;

export const reservationEndpoints = defineEndpoints({
  listSlots: {
    method: 'GET',
    path: '/venues/:id/slots',
    access: 'anyone',
    summary: "List a service day's slots; today's by default",
    input: z.object({ date: field.date.optional() }),
    output: slotsOfDay,
    errors: ['DATE_OUT_OF_RANGE'],
  },
  createReservation: {
    method: 'POST',
    path: '/reservations',
    access: 'signedIn',
    creates: true,
    summary: 'Ask for a table',
    input: guestTableInput.extend({
      note: field.text(limits.note).optional(),
      ...contactInput.shape,
    }),
    output: reservation,
    errors: [...bookingErrors, 'SLOT_FULL'],
  },
  listReservations: {
    method: 'GET',
    path: '/reservations',
    access: 'signedIn',
    summary: 'List my reservations: upcoming ones soonest first, otherwise latest first',
    input: field.paging.extend({ when: z.enum(['upcoming', 'past']).optional() }),
    output: field.pageOf(reservation),
  },
  getReservation: {
    method: 'GET',
    path: '/reservations/:id',
    access: 'holder',
    summary: 'Read one of my reservations',
    output: reservation,
  },
  moveReservation: {
    method: 'PATCH',
    path: '/reservations/:id',
    access: 'holder',
    summary: "Cancel my reservation or, as the venue's staff, approve or decline it",
    input: z.object({
      status: z.enum(['approved', 'declined', 'cancelled']),
      reason: field.text(limits.note).optional(),
    }),
    output: reservation,
    errors: ['INVALID_STATUS_CHANGE'],
  },
  joinWaitlist: {
    method: 'POST',
    path: '/waitlist',
    access: 'signedIn',
    creates: true,
    summary: 'Be told once when a full slot or a full list has a place',
    input: guestTableInput.extend({ eventId: field.id }).partial(),
    output: waitlistEntry,
    errors: [
      ...bookingErrors,
      'PLACE_AVAILABLE',
      'LIST_CLOSED',
      'EVENT_CANCELLED',
      'LIMIT_REACHED',
    ],
  },
  listWaitlist: {
    method: 'GET',
    path: '/waitlist',
    access: 'signedIn',
    summary: 'List what I am waiting for',
    input: field.paging,
    output: field.pageOf(waitlistEntry),
  },
  leaveWaitlist: {
    method: 'DELETE',
    path: '/waitlist/:id',
    access: 'holder',
    summary: 'Stop waiting',
  },
});
