import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';

const reward = z.object({
  id: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  title: z.string(),
  costPoints: z.number(),
  /** What is left; null for no limit. */
  stock: z.number().nullable(),
  perGuestLimit: z.number().nullable(),
  active: z.boolean(),
});
export type Reward = z.input<typeof reward>;

const rewardInput = z.object({
  title: field.line(),
  costPoints: field.count(1, limits.rewardCost),
  stock: field.count(0, limits.rewardStock).nullish(),
  perGuestLimit: field.count(1, limits.rewardStock).nullish(),
  active: z.boolean().optional(),
});

const redemption = z.object({
  id: z.string(),
  userId: z.string(),
  rewardId: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  /** The title and cost at the moment of redeeming. */
  title: z.string(),
  costPoints: z.number(),
  code: z.string(),
  status: z.enum(['issued', 'used', 'expired']),
  expiresAt: field.instant,
  localExpiresAt: z.string(),
  createdAt: field.instant,
});
export type Redemption = z.input<typeof redemption>;

const ledgerEntry = z.object({
  id: z.string(),
  points: z.number(),
  cause: z.enum(['check_in', 'challenge', 'redemption', 'refund', 'clawback']),
  /** The challenge or reward, where there is one. */
  title: z.string().nullable(),
  venueName: z.string().nullable(),
  createdAt: field.instant,
});
export type LedgerEntry = z.input<typeof ledgerEntry>;

export const rewardEndpoints = defineEndpoints({
  listLedger: {
    method: 'GET',
    path: '/me/points',
    access: 'signedIn',
    summary: 'List the movements of my points, newest first',
    input: field.paging,
    output: field.pageOf(ledgerEntry),
  },
  searchRewards: {
    method: 'GET',
    path: '/rewards',
    access: 'signedIn',
    summary: 'List rewards by venue: those that I visited, and nearby ones',
    input: field.paging.extend({ lat: field.latitude.optional(), lng: field.longitude.optional() }),
    output: field.pageOf(
      z.object({
        id: z.string(),
        name: z.string(),
        photo: z.string().nullable(),
        distanceKm: z.number().nullable(),
        rewards: z.array(reward),
      }),
    ),
  },
  listVenueRewards: {
    method: 'GET',
    path: '/venues/:id/rewards',
    access: 'anyone',
    summary: "List a venue's rewards. Its owner sees the inactive ones too",
    input: field.paging,
    output: field.pageOf(reward),
  },
  createReward: {
    method: 'POST',
    path: '/venues/:id/rewards',
    access: 'owner',
    creates: true,
    summary: 'Offer a reward',
    input: rewardInput,
    output: reward,
    errors: ['LIMIT_REACHED'],
  },
  updateReward: {
    method: 'PATCH',
    path: '/rewards/:id',
    access: 'owner',
    summary: 'Edit a reward',
    input: rewardInput.partial(),
    output: reward,
  },
  redeemReward: {
    method: 'POST',
    path: '/rewards/:id/redeem',
    access: 'signedIn',
    creates: true,
    summary: 'Trade points for a code',
    /** `costPoints` is the price that the guest agreed to. */
    input: rewardInput.pick({ costPoints: true }).partial(),
    output: redemption,
    errors: ['INSUFFICIENT_POINTS', 'OUT_OF_STOCK', 'REWARD_LIMIT_REACHED', 'REWARD_COST_CHANGED'],
  },
  listRedemptions: {
    method: 'GET',
    path: '/redemptions',
    access: 'signedIn',
    summary: 'List my codes, newest first',
    input: field.paging.extend({ status: redemption.shape.status.optional() }),
    output: field.pageOf(redemption),
  },
  getRedemption: {
    method: 'GET',
    path: '/redemptions/:id',
    access: 'holder',
    summary: 'Read one of my codes',
    output: redemption,
  },
  confirmRedemption: {
    method: 'POST',
    path: '/venues/:id/redemptions/confirm',
    access: 'staff',
    summary: "Confirm a guest's code, and learn what to hand over",
    input: z.object({ code: field.line(20) }),
    output: redemption.extend({ guestName: z.string() }),
    errors: ['REDEMPTION_USED', 'REDEMPTION_EXPIRED', 'OWN_VENUE'],
  },
});
