import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';

const review = z.object({
  id: z.string(),
  /** Given to its author alone, so that a venue cannot match a review to a booking. */
  userId: z.string().nullable(),
  venueId: z.string(),
  /** A first name and an initial. */
  authorName: z.string(),
  mine: z.boolean(),
  stars: z.number(),
  comment: z.string(),
  reply: z.string().nullable(),
  createdAt: field.instant,
  updatedAt: field.instant,
});
export type Review = z.input<typeof review>;

const rating = z.object({
  ratingAvg: z.number(),
  ratingCount: z.number(),
  /** How many reviews gave one, two, three, four and five stars. */
  spread: z.array(z.number()),
});
export type Rating = z.input<typeof rating>;

export const reviewEndpoints = defineEndpoints({
  listReviews: {
    method: 'GET',
    path: '/venues/:id/reviews',
    access: 'anyone',
    summary: "List a venue's reviews, newest first",
    input: field.paging,
    output: field.pageOf(review).extend(rating.shape),
  },
  saveReview: {
    method: 'PUT',
    path: '/venues/:id/review',
    access: 'signedIn',
    summary: 'Write or edit my review of a venue',
    input: z.object({ stars: field.count(1, 5), comment: field.text(limits.comment).optional() }),
    output: review,
    errors: ['CHECKIN_REQUIRED', 'OWN_VENUE'],
  },
  deleteReview: {
    method: 'DELETE',
    path: '/venues/:id/review',
    access: 'signedIn',
    summary: 'Delete my review of a venue',
  },
  replyToReview: {
    method: 'POST',
    path: '/reviews/:id/reply',
    access: 'owner',
    summary: 'Reply, once, to a review',
    input: z.object({ reply: field.text(limits.comment).min(1) }),
    output: review,
    errors: ['ALREADY_REPLIED'],
  },
});
