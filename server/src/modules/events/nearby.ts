import {
  EARTH_RADIUS_KM,
  field,
  startsOpenForCheckIn,
  type Endpoints,
  type Position,
} from '@partiu/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Handler } from '../../module';
import { serviceDayAt } from '../../venueTime';
import { isNotOver, presentEvent, selectEvents } from './eventRecord';

const RADIANS_PER_DEGREE = Math.PI / 180;
/** The zone in which a day ends last. */
const LAST_ZONE = 'Etc/GMT+12';

const sortKey = z.tuple([field.date, z.number(), field.id]);

/** `distanceKm`, in SQL. */
const distanceFrom = ({ lat, lng }: Position) =>
  sql<number>`${2 * EARTH_RADIUS_KM}::float8 * asin(least(1, sqrt(
    sin(radians(events.lat - ${lat}) / 2) ^ 2
    + ${Math.cos(lat * RADIANS_PER_DEGREE)} * cos(radians(events.lat)) * sin(radians(events.lng - ${lng}) / 2) ^ 2
  )))`;

/** A box that holds the whole circle. Over a pole or the date line it takes every longitude. */
function isInBox({ lat, lng }: Position, radiusKm: number) {
  const height = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const width = height / Math.cos(Math.min(90, Math.abs(lat) + height) * RADIANS_PER_DEGREE);
  const [west, east] = Math.abs(lng) + width > 180 ? [-180, 180] : [lng - width, lng + width];
  return sql`events.lat between ${lat - height} and ${lat + height} and events.lng between ${west} and ${east}`;
}

export const searchEvents: Handler<Endpoints['searchEvents']> = async (
  ctx,
  { radius, cursor, limit, ...origin },
) => {
  const seen = readCursor(cursor, sortKey);
  const firstDay = seen?.[0] ?? serviceDayAt(startsOpenForCheckIn(ctx.now).earliest, LAST_ZONE);
  const isCandidate = sql`cancelled_at is null and ${isInBox(origin, radius)} and ${isNotOver(ctx)}`;
  const isUnseen = seen ? sql`(night.date, km, id) > (${sql.join(seen)})` : sql`true`;

  // Walks the index one night at a time and stops when the page is full, so later nights cost
  // nothing. `offset 0` makes a night sort first, so that only its nearest venues are looked up.
  const idsOfPage = sql<string>`any(array(
    with recursive nights (date, ids, wanted) as (
      select ${firstDay}::date - 1, '{}'::uuid[], ${limit + 1}::integer
      union all
      select night.date, array(
        select id from (
          select id, venue_id, ${distanceFrom(origin)} as km from events
          where date = night.date and ${isCandidate}
          order by km, id offset 0
        ) as nearest
        where km <= ${radius} and ${isUnseen} and (select listed from venues where id = venue_id)
        order by km, id limit wanted - cardinality(ids)
      ), wanted - cardinality(ids)
      from nights, lateral (
        select date from events where date > nights.date and ${isCandidate} order by date limit 1
      ) as night
      where wanted > cardinality(ids)
    )
    select unnest(ids) from nights
  ))`;

  const rows = await selectEvents(ctx)
    .select(distanceFrom(origin).as('distanceKm'))
    .where('events.id', '=', idsOfPage)
    .orderBy('events.date')
    .orderBy('distanceKm')
    .orderBy('events.id')
    .execute();
  const page = toPage(rows, limit, (event) => [event.date, event.distanceKm, event.id]);
  return mapPage(page, (event) => presentEvent(ctx, event));
};
