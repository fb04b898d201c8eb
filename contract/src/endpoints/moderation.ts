import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';

const reportTarget = z.enum(['review', 'venue', 'event']);
export type ReportTarget = z.input<typeof reportTarget>;
export const reportReasons = ['offensive', 'false', 'spam', 'illegal', 'other'] as const;

const block = z.object({ id: z.string(), authorName: z.string(), createdAt: field.instant });

export const moderationEndpoints = defineEndpoints({
  createReport: {
    method: 'POST',
    path: '/reports',
    access: 'signedIn',
    creates: true,
    summary: 'Report a review, venue or event to the operator',
    input: z.object({
      target: reportTarget,
      targetId: field.id,
      reason: z.enum(reportReasons),
      details: field.text(limits.comment).optional(),
    }),
    output: z.object({ id: z.string(), createdAt: field.instant }),
  },
  blockAuthor: {
    method: 'POST',
    path: '/blocks',
    access: 'signedIn',
    creates: true,
    summary: "Hide from me all that a review's author writes",
    input: z.object({ reviewId: field.id }),
    output: block,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'signedIn',
    summary: 'List the authors that I blocked',
    input: field.paging,
    output: field.pageOf(block),
  },
  unblockAuthor: {
    method: 'DELETE',
    path: '/blocks/:id',
    access: 'holder',
    summary: 'Unblock an author',
  },
});
