import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { address } from './addresses';

export const venueRole = z.enum(['owner', 'host']);
export type VenueRole = z.input<typeof venueRole>;

/** What a guest may give a venue with a booking or a place on a list. Remembered for next time. */
export const contactInput = z.object({
  fullName: field.line().nullish(),
  phone: field.phone.nullish(),
});

const user = z.object({
  id: z.string(),
  authSubject: z.string(),
  displayName: z.string(),
  fullName: z.string().nullable(),
  phone: z.string().nullable(),
  language: field.language,
  mailEnabled: z.boolean(),
  points: z.number(),
  activeAddressId: z.string().nullable(),
  activeAddress: address.nullable(),
  unreadNotifications: z.number(),
  /** Where this person works. */
  venues: z.array(z.object({ id: z.string(), name: z.string(), role: venueRole })),
  suspended: z.boolean(),
  termsAcceptedAt: field.instant.nullable(),
  createdAt: field.instant,
});
export type User = z.input<typeof user>;

const profileInput = z.object({
  displayName: field.line().optional(),
  language: field.language.optional(),
  /** The terms of use, with the statement of being 18 or older. */
  acceptTerms: z.literal(true).optional(),
});

export const accountEndpoints = defineEndpoints({
  requestSignInCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'anyone',
    summary: 'Send a sign-in code by e-mail',
    input: z.object({ email: field.email, language: field.language.optional() }),
    output: z.object({ validForMinutes: z.number() }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/session',
    access: 'anyone',
    summary: 'Trade a code for a session; the first one creates the account',
    input: profileInput.extend({
      email: field.email,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/),
    }),
    output: z.object({ token: z.string(), user }),
    errors: ['WRONG_SIGN_IN_CODE'],
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    access: 'signedIn',
    whileSuspended: true,
    summary: 'End this session',
  },
  signOutEverywhere: {
    method: 'DELETE',
    path: '/auth/sessions',
    access: 'signedIn',
    whileSuspended: true,
    summary: 'End all of my sessions',
  },
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    whileSuspended: true,
    summary: 'Read my account',
    output: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    access: 'signedIn',
    summary: 'Edit my account',
    input: profileInput.extend({
      ...contactInput.shape,
      mailEnabled: z.boolean().optional(),
      activeAddressId: field.id.nullish(),
    }),
    output: user,
    errors: ['ADDRESS_WITHOUT_POSITION'],
  },
});

export const ownDataEndpoints = defineEndpoints({
  exportMe: {
    method: 'GET',
    path: '/me/export',
    access: 'signedIn',
    whileSuspended: true,
    summary: 'Export everything stored about me',
    output: z.record(z.string(), z.unknown()),
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'signedIn',
    whileSuspended: true,
    summary: 'Delete my account',
  },
});
