import { addressLine, field, type Language } from '@partiu/contract';
import type { Context } from '../../context';
import { toLocal } from '../../venueTime';
import { spokenTime } from '../notifications/spokenTime';
import { visibleVenue } from '../venues/access';

interface Preview {
  title: string;
  lines: string[];
  photoId?: string | null;
}

async function previewVenue(ctx: Context, id: string): Promise<Preview | undefined> {
  const venue = await visibleVenue(ctx, id).selectAll().executeTakeFirst();
  return (
    venue && {
      title: venue.name,
      lines: [venue.description, addressLine(venue)].filter(Boolean),
      photoId: venue.photoIds[0],
    }
  );
}

async function previewEvent(
  { db }: Context,
  id: string,
  language: Language,
): Promise<Preview | undefined> {
  const event = await db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'venueId')
    .select([
      'events.name',
      'startsAt',
      'address',
      'posterId',
      'venues.name as venueName',
      'timeZone',
      'photoIds',
    ])
    .where('events.id', '=', id)
    .where('listed', '=', true)
    .where('cancelledAt', 'is', null)
    .executeTakeFirst();
  if (!event) return undefined;
  const when = spokenTime(toLocal(event.startsAt, event.timeZone))[language];
  return {
    title: event.name,
    lines: [`${event.venueName} · ${when}`, event.address],
    photoId: event.posterId ?? event.photoIds[0],
  };
}

/** What anyone may see of a shared venue or event. */
export async function preview(
  ctx: Context,
  kind: 'venues' | 'events',
  id: string,
  language: Language,
) {
  if (!field.id.safeParse(id).success) return undefined;
  return kind === 'venues' ? previewVenue(ctx, id) : previewEvent(ctx, id, language);
}
