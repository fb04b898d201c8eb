import { HOUR_MS, links } from '@partiu/contract';
import type { Context } from '../../context';
import { notify } from '../notifications/notify';
import { staffOf } from '../venues/access';
import { calendarFile } from './calendarFile';
import type { Ticket } from './guestView';
import { guestWording, staffWording, type GuestTopic, type StaffTopic } from './wording';

/** That a table is gone is still worth a mail this long after it would have started. */
const BAD_NEWS_MS = 6 * HOUR_MS;

export async function tellGuest(ctx: Context, topic: GuestTopic, ticket: Ticket): Promise<void> {
  if (!ticket.userId) return;
  await notify(ctx, {
    to: [ticket.userId],
    kind: 'reservation',
    topic,
    refId: ticket.id,
    link: links.reservation(ticket.id),
    wording: guestWording(topic, ticket),
    mail: {
      until: new Date(ticket.startsAt.getTime() + (ticket.status === 'approved' ? 0 : BAD_NEWS_MS)),
      attachments: topic === 'approved' ? [calendarFile(ticket)] : undefined,
    },
  });
}

export const tellStaff = (ctx: Context, topic: StaffTopic, ticket: Ticket) =>
  notify(ctx, {
    to: staffOf(ctx, ticket.venueId),
    kind: 'reservation',
    topic,
    refId: ticket.id,
    link:
      ticket.status === 'pending'
        ? links.requests(ticket.venueId)
        : links.dayBook(ticket.venueId, ticket.date),
    wording: staffWording(topic, ticket),
    mail: { until: ticket.startsAt },
  });
