import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';
import { contactInput } from './accounts';
import { nearbyInput } from './discover';

const eventSummary = z.object({
  id: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  name: z.string(),
  poster: z.string().nullable(),
  startsAt: field.instant,
  /** On the venue's wall clock. */
  localStartsAt: z.string(),
  /** The event's service day, and the venue's present one. */
  date: z.string(),
  today: z.string(),
  lineup: z.array(z.string()),
  priceTiers: z.array(z.object({ label: z.string(), priceCents: z.number() })),
  capacity: z.number().nullable(),
  confirmedCount: z.number(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  cancelled: z.boolean(),
  /** Whether the caller is on the list. */
  going: z.boolean(),
});
export type EventSummary = z.input<typeof eventSummary>;

const eventDetail = eventSummary.extend({
  description: z.string(),
  /** False while it follows the venue's address. */
  hasOwnAddress: z.boolean(),
  cancelReason: z.string().nullable(),
  /** What the caller gave for the door, if they are on the list. */
  myEntry: z.object({ fullName: z.string().nullable(), phone: z.string().nullable() }).nullable(),
});
export type EventDetail = z.input<typeof eventDetail>;

const eventInput = z.object({
  name: field.line(),
  description: field.text(limits.description).optional(),
  poster: field.photoUrl.nullish(),
  /** One of these two says when. */
  startsAt: field.givenInstant.optional(),
  localStartsAt: field.localDateTime.optional(),
  lineup: z.array(field.line()).max(limits.lineup),
  priceTiers: z
    .array(z.object({ label: field.line(), priceCents: field.priceCents }))
    .max(limits.priceTiers),
  capacity: field.count(1, limits.eventCapacity).nullish(),
  address: field.line(limits.addressLine).nullish(),
  lat: field.latitude.nullish(),
  lng: field.longitude.nullish(),
});

const doorEntry = z.object({
  id: z.string(),
  guestName: z.string(),
  fullName: z.string().nullable(),
  phone: z.string().nullable(),
  arrived: z.boolean(),
});
export type DoorEntry = z.input<typeof doorEntry>;

const upcomingOrPast = field.paging.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
});

export const eventEndpoints = defineEndpoints({
  searchEvents: {
    method: 'GET',
    path: '/events',
    access: 'anyone',
    summary: 'Find upcoming events, by service day and then distance',
    input: nearbyInput,
    output: field.pageOf(eventSummary.extend({ distanceKm: z.number() })),
  },
  listVenueEvents: {
    method: 'GET',
    path: '/venues/:id/events',
    access: 'anyone',
    summary: "List a venue's events",
    input: upcomingOrPast,
    output: field.pageOf(eventSummary),
  },
  listMyEvents: {
    method: 'GET',
    path: '/me/events',
    access: 'signedIn',
    summary: 'List the events whose list I am on',
    input: upcomingOrPast,
    output: field.pageOf(eventSummary),
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    access: 'anyone',
    summary: 'Read an event',
    output: eventDetail,
  },
  createEvent: {
    method: 'POST',
    path: '/venues/:id/events',
    access: 'owner',
    creates: true,
    summary: 'Create an event',
    input: eventInput,
    output: eventDetail,
    errors: ['EVENT_IN_PAST'],
  },
  updateEvent: {
    method: 'PATCH',
    path: '/events/:id',
    access: 'owner',
    summary: 'Edit an event. A new time or place notifies its list',
    input: eventInput.partial(),
    output: eventDetail,
    errors: ['EVENT_IN_PAST', 'EVENT_CANCELLED', 'EVENT_OVER', 'CAPACITY_BELOW_LIST'],
  },
  cancelEvent: {
    method: 'POST',
    path: '/events/:id/cancel',
    access: 'owner',
    summary: 'Cancel an event and notify its list',
    input: z.object({ reason: field.text(limits.note).optional() }),
    output: eventDetail,
    errors: ['EVENT_CANCELLED', 'EVENT_OVER'],
  },
  duplicateEvent: {
    method: 'POST',
    path: '/events/:id/duplicate',
    access: 'owner',
    creates: true,
    summary: 'Copy an event to the next week, with an empty list',
    output: eventDetail,
  },
  joinList: {
    method: 'POST',
    path: '/events/:id/rsvp',
    access: 'signedIn',
    summary: 'Put my name on the list',
    input: contactInput,
    output: eventDetail,
    errors: ['LIST_FULL', 'LIST_CLOSED', 'EVENT_CANCELLED'],
  },
  leaveList: {
    method: 'DELETE',
    path: '/events/:id/rsvp',
    access: 'signedIn',
    summary: 'Take my name off the list',
    output: eventDetail,
    errors: ['LIST_CLOSED'],
  },
  getDoorList: {
    method: 'GET',
    path: '/events/:id/door-list',
    access: 'staff',
    summary: "An event's whole list, by name",
    output: field.pageOf(doorEntry).extend({ event: eventSummary }),
  },
  setDoorArrival: {
    method: 'PUT',
    path: '/rsvps/:id/arrival',
    access: 'staff',
    summary: 'Tick or untick a name at the door',
    input: z.object({ arrived: z.boolean() }),
    output: doorEntry,
  },
});
