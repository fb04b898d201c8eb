import {
  compareSlots,
  CROWD_FRESH_MINUTES,
  crowdLevels,
  DAY_MS,
  hasHours,
  isOpenAt,
  serviceDayOf,
  weekdayOf,
  weekdays,
  type Endpoints,
} from '@partiu/contract';
import { sql } from 'kysely';
import { wholeList } from '../../db/paging';
import type { Handler } from '../../module';
import { visibleVenue } from '../venues/access';

const WEEKS_KEPT = 12;
/** An hour of the week is "usual" once it has been reported in this many different weeks. */
const WEEKS_NEEDED = 3;

export const getUsualCrowd: Handler<Endpoints['getUsualCrowd']> = async (ctx, { id }) => {
  const { hours, timeZone } = await visibleVenue(ctx, id)
    .select(['hours', 'timeZone'])
    .executeTakeFirstOrThrow();
  const since = new Date(ctx.now.getTime() - WEEKS_KEPT * 7 * DAY_MS);

  // A report counts for as long as guests were shown it, so a slip corrected at once weighs nothing.
  const { rows } = await sql<{ localHour: string; level: number }>`
    with shown as (
      select
        array_position(${crowdLevels}::text[], crowd) as level,
        timezone(${timeZone}, at) as starts,
        timezone(${timeZone}, least(
          lead(at) over (order by at), at + make_interval(mins => ${CROWD_FRESH_MINUTES}), ${ctx.now}
        )) as ends
      from crowd_reports where venue_id = ${id} and at >= ${since}
    )
    select to_char(min(hour), 'YYYY-MM-DD"T"HH24') as local_hour, round(sum(level * seconds) / sum(seconds), 2) as level
    from shown,
      generate_series(date_trunc('hour', starts), ends, interval '1 hour') as hour,
      extract(epoch from least(ends, hour + interval '1 hour') - greatest(starts, hour)) as seconds
    where seconds > 0
    group by to_char(hour, 'ID HH24')
    having count(distinct hour) >= ${WEEKS_NEEDED}
  `.execute(ctx.db);

  const isOpenIn = (date: string, hour: string) =>
    !hasHours(hours) ||
    ['00', '59'].some((minute) => isOpenAt({ hours, closedDates: [] }, date, `${hour}:${minute}`));

  return wholeList(
    rows
      .map(({ localHour, level }) => ({
        date: serviceDayOf(`${localHour}:00`),
        hour: localHour.slice(11),
        level,
      }))
      .filter(({ date, hour }) => isOpenIn(date, hour))
      .sort((a, b) => compareSlots(`${a.hour}:00`, `${b.hour}:00`))
      .map(({ date, hour, level }) => ({ weekday: weekdayOf(date), hour: Number(hour), level }))
      .sort((a, b) => weekdays.indexOf(a.weekday) - weekdays.indexOf(b.weekday)),
  );
};
