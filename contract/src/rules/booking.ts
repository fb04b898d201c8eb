import type { Attendance, ReservationStatus, Slot } from '../endpoints/reservations';
import { MINUTE_MS, shiftDate } from './calendar';
import { offeredSlots, type Hours } from './hours';

const BOOKING_DAYS = 60;
export const BOOKING_NOTICE_MS = 30 * MINUTE_MS;

/** For this long after its start, a party that is running late still has its ticket at hand. */
export const RUNNING_LATE_MS = 30 * MINUTE_MS;

export const lastBookableDate = (today: string) => shiftDate(today, BOOKING_DAYS);

export const isBookableDate = (date: string, today: string) =>
  date >= today && date <= lastBookableDate(today);

export interface SlotPlan {
  slots: string[];
  slotCapacity: number;
  hours: Hours;
  closedDates: string[];
}

/** How much of a slot is in use. A slot with no load is empty and open. */
export interface SlotLoad {
  slot: string;
  booked: number;
  closed: boolean;
}

interface Day {
  date: string;
  loads: SlotLoad[];
  now: Date;
  startOf: (slot: string) => Date;
}

/** The slots that a venue offers on a service day, and whether a guest can book each. */
export function slotAvailability(venue: SlotPlan, { date, loads, now, startOf }: Day) {
  return offeredSlots(venue, date).map((slot) => {
    const startsAt = startOf(slot);
    const load = loads.find((candidate) => candidate.slot === slot);
    let reason: Slot['reason'] = null;
    if (startsAt.getTime() - now.getTime() < BOOKING_NOTICE_MS) reason = 'too_soon';
    else if (load?.closed) reason = 'closed';
    else if (load && load.booked >= venue.slotCapacity) reason = 'full';
    return { slot, startsAt, available: reason === null, reason };
  });
}

interface Timed {
  status: ReservationStatus;
  startsAt: Date | string;
}

interface OnTheBook extends Timed {
  date: string;
  attendance: Attendance | null;
}

const hasStarted = ({ startsAt }: Timed, now: Date) => new Date(startsAt) <= now;

/** Whether a reservation in this status takes one of its slot's places. */
export const holdsPlace = (status: ReservationStatus) =>
  status === 'pending' || status === 'approved';

/** An unanswered request is expired from its start, whether or not that has been stored yet. */
export const reservationStatusAt = (reservation: Timed, now: Date): ReservationStatus =>
  reservation.status === 'pending' && hasStarted(reservation, now) ? 'expired' : reservation.status;

export const isStillOn = (reservation: Timed, now: Date) =>
  holdsPlace(reservationStatusAt(reservation, now)) &&
  !hasStarted(reservation, new Date(now.getTime() - RUNNING_LATE_MS));

export const canCancel = (reservation: Timed, now: Date) =>
  holdsPlace(reservation.status) && !hasStarted(reservation, now);

/** A venue can call off an approved table until its night ends, unless it has been marked. */
export const canCallOff = ({ status, attendance, date }: OnTheBook, today: string) =>
  status === 'approved' && attendance === null && date >= today;

/** A party can arrive early on its day, but is not a no-show before its time. Null is the undo. */
export function canMarkAttendance(
  booking: OnTheBook,
  attendance: Attendance | null,
  { now, today }: { now: Date; today: string },
): boolean {
  if (booking.status !== 'approved') return false;
  if (attendance === 'no_show') return hasStarted(booking, now);
  return attendance === null || booking.date <= today;
}
