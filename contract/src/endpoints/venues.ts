import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';
import { weekdays } from '../rules/calendar';
import { venueRole } from './accounts';
import { precision } from './addresses';

export const categories = [
  'restaurant',
  'bar',
  'pizza',
  'japanese',
  'burger',
  'club',
  'steakhouse',
  'cafe',
] as const;
export const category = z.enum(categories);
export type Category = z.input<typeof category>;

export const crowdLevels = ['low', 'normal', 'high'] as const;
export const crowd = z.enum(crowdLevels);
export type Crowd = z.input<typeof crowd>;

const hours = z.partialRecord(
  z.enum(weekdays),
  z.array(z.object({ opens: field.clockTime, closes: field.clockTime })).max(limits.spansPerDay),
);

export const venue = z.object({
  id: z.string(),
  name: z.string(),
  category,
  description: z.string(),
  photos: z.array(z.string()),
  cep: z.string().nullable(),
  street: z.string(),
  number: z.string(),
  district: z.string(),
  city: z.string(),
  state: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision,
  phone: z.string().nullable(),
  timeZone: z.string(),
  hours,
  closedDates: z.array(z.string()),
  slots: z.array(z.string()),
  slotCapacity: z.number(),
  maxParty: z.number(),
  autoApproveUpTo: z.number().nullable(),
  crowd,
  crowdUpdatedAt: field.instant.nullable(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  published: z.boolean(),
  suspended: z.boolean(),
  /** The venue's wall clock, `YYYY-MM-DDTHH:MM`. */
  localNow: z.string(),
  openNow: z.boolean(),

  // The rest depends on who asks.
  role: venueRole.nullable(),
  /** Given to the venue's own staff. */
  managerId: z.string().nullable(),
  favourite: z.boolean(),
  hasCheckedIn: z.boolean(),
  myReview: z.object({ stars: z.number(), comment: z.string() }).nullable(),
});
export type Venue = z.input<typeof venue>;

const venueInput = z.object({
  name: field.line(),
  category,
  description: field.text(limits.description).optional(),
  photos: z.array(field.photoUrl).max(limits.photosPerVenue).optional(),
  cep: field.cep.nullish(),
  street: field.line(limits.addressLine),
  number: field.text(limits.name).optional(),
  district: field.text(limits.name).optional(),
  city: field.line(),
  state: field.state,
  lat: field.latitude,
  lng: field.longitude,
  /** Where the position came from. One sent without this counts as the door itself. */
  precision: precision.nullish(),
  phone: field.phone.nullish(),
  timeZone: field.line().optional(),
  hours: hours.optional(),
  closedDates: z.array(field.date).max(limits.closedDates).optional(),
  slots: z.array(field.clockTime).max(limits.slotsPerVenue),
  slotCapacity: field.count(1, limits.slotCapacity),
  maxParty: field.count(1, limits.partySize),
  /** Parties up to this size are approved at once. Null or 0 turns it off. */
  autoApproveUpTo: field.count(0, limits.partySize).nullish(),
});

const heldPlaces = z.object({ reservations: z.number(), listPlaces: z.number() });
export type HeldPlaces = z.input<typeof heldPlaces>;

const staffMember = z.object({
  id: z.string(),
  name: z.string(),
  /** The invited address with most of it hidden. */
  emailHint: z.string(),
  createdAt: field.instant,
});
export type StaffMember = z.input<typeof staffMember>;

export const venueEndpoints = defineEndpoints({
  createVenue: {
    method: 'POST',
    path: '/venues',
    access: 'signedIn',
    creates: true,
    summary: 'Create a venue, unpublished',
    input: venueInput,
    output: venue,
  },
  getVenue: {
    method: 'GET',
    path: '/venues/:id',
    access: 'anyone',
    summary: 'Read a venue',
    output: venue,
  },
  updateVenue: {
    method: 'PATCH',
    path: '/venues/:id',
    access: 'staff',
    summary: 'Edit a venue. A host may set only the crowd',
    input: venueInput.extend({ published: z.boolean(), crowd }).partial(),
    /** `affected` counts what guests keep although, after this edit, the venue no longer offers it. */
    output: venue.extend({ affected: heldPlaces }),
    errors: ['VENUE_SUSPENDED'],
  },
  countHeldPlaces: {
    method: 'GET',
    path: '/venues/:id/held-places',
    access: 'owner',
    summary: 'Count the future tables and places on lists that guests hold',
    output: heldPlaces,
  },
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    access: 'signedIn',
    creates: true,
    upload: true,
    summary: 'Upload a photo for a venue, dish or event',
    output: z.object({ url: z.string() }),
    errors: ['PHOTO_UNREADABLE'],
  },
  listStaff: {
    method: 'GET',
    path: '/venues/:id/staff',
    access: 'owner',
    summary: "List a venue's hosts",
    input: field.paging,
    output: field.pageOf(staffMember),
  },
  inviteStaff: {
    method: 'POST',
    path: '/venues/:id/staff',
    access: 'owner',
    creates: true,
    summary: 'Invite a host by e-mail',
    input: z.object({ email: field.email, name: field.text(limits.name).optional() }),
    output: staffMember,
    errors: ['LIMIT_REACHED', 'ALREADY_OWNER'],
  },
  removeStaff: { method: 'DELETE', path: '/staff/:id', access: 'owner', summary: 'Remove a host' },
  leaveStaff: {
    method: 'DELETE',
    path: '/venues/:id/staff/me',
    access: 'staff',
    summary: 'Stop being a host at a venue',
  },
});
