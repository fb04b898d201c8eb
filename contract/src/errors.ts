import { z } from 'zod';

/** Every refusal, with its HTTP status and the sentence that API clients get. */
export const refusals = {
  INVALID_INPUT: [400, 'The request is not valid.'],
  UNAUTHENTICATED: [401, 'Sign in first.'],
  FORBIDDEN: [403, 'This account may not do that.'],
  ACCOUNT_SUSPENDED: [403, 'This account is suspended.'],
  NOT_FOUND: [404, 'Nothing was found.'],
  TOO_LARGE: [413, 'The request is too large.'],
  RATE_LIMITED: [429, 'Too many requests. Wait a little and try again.'],
  LIMIT_REACHED: [409, 'No more of these can be added.'],
  IDEMPOTENCY_KEY_REUSED: [422, 'That Idempotency-Key was sent with another body.'],
  INTERNAL: [500, 'Something went wrong on our side.'],
  UNAVAILABLE: [503, 'The service is busy or down. Try again shortly.'],

  WRONG_SIGN_IN_CODE: [400, 'That code is wrong or no longer valid.'],
  ADDRESS_WITHOUT_POSITION: [409, 'An address without coordinates cannot be active.'],

  VENUE_SUSPENDED: [403, 'This venue is suspended.'],
  ALREADY_OWNER: [409, 'The owner needs no invitation.'],
  PHOTO_UNREADABLE: [400, 'The file is not a JPEG, PNG or WebP picture.'],

  SLOT_FULL: [409, 'That slot is full.'],
  SLOT_NOT_OFFERED: [409, 'The venue does not offer that slot on that date.'],
  SLOT_TOO_SOON: [409, 'That slot starts in less than 30 minutes.'],
  DATE_OUT_OF_RANGE: [400, 'Tables can be booked from today to 60 days ahead.'],
  PARTY_TOO_LARGE: [400, 'The party is larger than the venue takes.'],
  DUPLICATE_RESERVATION: [409, 'You already hold a table at this venue on that date.'],
  INVALID_STATUS_CHANGE: [409, 'The reservation can no longer be changed that way.'],
  PLACE_AVAILABLE: [409, 'There is a free place, so there is nothing to wait for.'],

  LIST_FULL: [409, 'The list is full.'],
  LIST_CLOSED: [409, 'The list is closed.'],
  EVENT_CANCELLED: [409, 'The event was cancelled.'],
  EVENT_OVER: [409, 'The event is over.'],
  EVENT_IN_PAST: [400, 'An event cannot be set to a time that is over.'],
  CAPACITY_BELOW_LIST: [409, 'The capacity cannot be lower than the number of people on the list.'],

  QR_INVALID: [400, 'Not a Partiu code.'],
  QR_EXPIRED: [409, 'Code expired, ask for a new one.'],
  ALREADY_CHECKED_IN: [409, 'You checked in here less than 12 hours ago.'],
  OUTSIDE_EVENT_WINDOW: [
    409,
    'Check-in runs from 2 hours before the event to 6 hours after it starts.',
  ],
  CHECK_IN_CLOSED: [409, 'A venue takes check-ins only while it is published.'],
  OWN_VENUE: [403, 'You cannot do that where you work.'],
  CHALLENGE_PAYS_TOO_MUCH: [
    400,
    'A challenge pays at most 100 points per check-in, and 500 in all.',
  ],
  TOO_MANY_CHALLENGES: [409, 'A venue has at most 5 open challenges.'],
  INSUFFICIENT_POINTS: [409, 'You do not have enough points.'],
  OUT_OF_STOCK: [409, 'That reward has run out.'],
  REWARD_LIMIT_REACHED: [409, 'You have redeemed this reward as often as the venue allows.'],
  REWARD_COST_CHANGED: [409, 'The reward no longer costs what you were shown.'],
  REDEMPTION_USED: [409, 'That code has already been used.'],
  REDEMPTION_EXPIRED: [409, 'That code has expired.'],
  CHECKIN_REQUIRED: [403, 'Check in at the venue before you review it.'],
  ALREADY_REPLIED: [409, 'The venue has already replied to this review.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof refusals;

export const refusalBody = z.object({
  code: z.string(),
  message: z.string(),
  /** With ALREADY_CHECKED_IN: the scan still marked the guest as arrived. */
  arrived: z.boolean().optional(),
});
export type RefusalBody = z.input<typeof refusalBody>;
