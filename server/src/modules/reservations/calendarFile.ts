import { addressLine, HOUR_MS } from '@partiu/contract';
import ical, { ICalCalendarMethod } from 'ical-generator';
import type { Ticket } from './guestView';

/** A reservation has no end, but a calendar entry needs one. */
const USUAL_STAY_MS = 2 * HOUR_MS;

export function calendarFile(ticket: Ticket) {
  const calendar = ical({
    prodId: { company: 'Partiu', product: 'Reservations' },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: ticket.id,
    stamp: ticket.updatedAt,
    start: ticket.startsAt,
    end: new Date(ticket.startsAt.getTime() + USUAL_STAY_MS),
    summary: ticket.venueName,
    location: addressLine(ticket),
  });
  return {
    filename: 'partiu.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: calendar.toString(),
  };
}
