import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';

const notification = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(['reservation', 'event', 'reward']),
  /** What happened, such as `approved` or `reminder`. The list may grow. */
  topic: z.string(),
  refId: z.string(),
  title: z.string(),
  body: z.string(),
  /** The path in the app that it opens. */
  link: z.string(),
  read: z.boolean(),
  createdAt: field.instant,
});
export type Notification = z.input<typeof notification>;

export const notificationEndpoints = defineEndpoints({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'signedIn',
    summary: 'List my notifications, newest first',
    input: field.paging,
    output: field.pageOf(notification),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    access: 'holder',
    summary: 'Mark a notification, and all older ones, as read',
  },
});
