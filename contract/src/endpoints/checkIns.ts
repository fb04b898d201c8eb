import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';

export const challengeKinds = ['checkins', 'distinct_venues', 'events'] as const;
export type ChallengeKind = (typeof challengeKinds)[number];

const challenge = z.object({
  id: z.string(),
  /** Null for the operator's own. */
  venueId: z.string().nullable(),
  venueName: z.string().nullable(),
  title: z.string(),
  kind: z.enum(challengeKinds),
  target: z.number(),
  rewardPoints: z.number(),
  endsAt: field.instant.nullable(),
  localEndsAt: z.string().nullable(),

  // The caller's progress.
  count: z.number(),
  completedAt: field.instant.nullable(),
  /** Progress stops one short until the guest visits the challenge's own venue. */
  awaitsVenueVisit: z.boolean(),
});
export type Challenge = z.input<typeof challenge>;

const doorRefusals = ['CHECK_IN_CLOSED', 'EVENT_CANCELLED', 'OUTSIDE_EVENT_WINDOW'] as const;

const qrCodes = z.object({
  /** The venue's or the event's. */
  name: z.string(),
  /** What every scan would be refused with just now. */
  closedBecause: z.enum(doorRefusals).nullable(),
  serverTime: field.instant,
  codes: z.array(z.object({ payload: z.string(), validFrom: field.instant })),
});

export const checkInEndpoints = defineEndpoints({
  getVenueQr: {
    method: 'GET',
    path: '/venues/:id/qr',
    access: 'staff',
    summary: "The next 30 minutes of a venue's check-in codes",
    output: qrCodes,
  },
  getEventQr: {
    method: 'GET',
    path: '/events/:id/qr',
    access: 'staff',
    summary: "The next 30 minutes of an event's check-in codes",
    output: qrCodes,
  },
  checkIn: {
    method: 'POST',
    path: '/checkins',
    access: 'signedIn',
    creates: true,
    summary: 'Check in with a scanned code',
    input: z.object({ payload: z.string().max(5000) }),
    output: z.object({
      id: z.string(),
      userId: z.string(),
      venueId: z.string(),
      venueName: z.string(),
      eventId: z.string().nullable(),
      at: field.instant,
      /** For the check-in alone. What finished challenges paid is in `challenges`. */
      pointsAwarded: z.number(),
      /** The new balance. */
      points: z.number(),
      /** Whether it marked the guest as arrived on a reservation or list. */
      arrived: z.boolean(),
      challenges: z.array(challenge),
    }),
    errors: ['QR_INVALID', 'QR_EXPIRED', 'ALREADY_CHECKED_IN', 'OWN_VENUE', ...doorRefusals],
  },
  listChallenges: {
    method: 'GET',
    path: '/challenges',
    access: 'signedIn',
    summary:
      "List open challenges: the operator's, those of venues that I visited, and nearby ones",
    input: field.paging.extend({ lat: field.latitude.optional(), lng: field.longitude.optional() }),
    output: field.pageOf(challenge),
  },
  listVenueChallenges: {
    method: 'GET',
    path: '/venues/:id/challenges',
    access: 'anyone',
    summary: "List a venue's open challenges",
    input: field.paging,
    output: field.pageOf(challenge),
  },
  createChallenge: {
    method: 'POST',
    path: '/venues/:id/challenges',
    access: 'owner',
    creates: true,
    summary: 'Open a challenge',
    input: z.object({
      title: field.line(),
      kind: z.enum(challengeKinds),
      target: field.count(1, limits.challengeTarget),
      rewardPoints: field.count(1, limits.challengePoints),
      endsAt: field.givenInstant.nullish(),
      /** Instead of `endsAt`: the last service day on which it counts. */
      lastDate: field.date.nullish(),
    }),
    output: challenge,
    errors: ['CHALLENGE_PAYS_TOO_MUCH', 'TOO_MANY_CHALLENGES'],
  },
  endChallenge: {
    method: 'POST',
    path: '/challenges/:id/end',
    access: 'owner',
    summary: 'End a challenge now',
    output: challenge,
  },
});
