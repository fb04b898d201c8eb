import { shiftDate, type Endpoints, type WeekFigures } from '@partiu/contract';
import { sql } from 'kysely';
import { wholeList } from '../../db/paging';
import type { Handler } from '../../module';
import { serviceDayAt, serviceDayStart } from '../../venueTime';
import { selectPlan } from '../floor/dayBook';

const WEEKS = 8;

/** Weeks are counted back from today, so that the last one is as long as the others. */
export const listWeekFigures: Handler<Endpoints['listWeekFigures']> = async (ctx, { id }) => {
  const { timeZone } = await selectPlan(ctx).executeTakeFirstOrThrow();
  const firstDate = shiftDate(serviceDayAt(ctx.now, timeZone), 1 - 7 * WEEKS);
  const tables = sql`reservations where venue_id = ${id} and date between first_date and first_date + 6`;
  const checkIns = sql`check_ins where venue_id = ${id} and at >= opens and at < opens + interval '168 hours'`;

  const { rows } = await sql<WeekFigures>`
    select first_date, booked.*,
      (select count(*) from ${checkIns}) as check_ins,
      (
        select count(*) from (
          select user_id from ${checkIns} union select user_id from ${tables} and attendance = 'arrived'
        ) as guest
        where exists (select from check_ins where user_id = guest.user_id and venue_id = ${id} and at < opens)
          or exists (
            select from reservations where user_id = guest.user_id and venue_id = ${id}
              and date < first_date and status = 'approved' and attendance = 'arrived'
          )
      ) as returning_guests
    from (
      select ${firstDate}::date + 7 * week as first_date,
        ${serviceDayStart(firstDate, timeZone)}::timestamptz + week * interval '168 hours' as opens
      from generate_series(0, ${sql.lit(WEEKS - 1)}) as week
    ) as weeks,
    lateral (
      select count(*) filter (where source = 'app') as requests,
        count(*) filter (where attendance = 'no_show') as no_shows,
        round(extract(epoch from percentile_cont(0.5) within group (order by answered_at - created_at)) / 60)::int
          as median_answer_minutes
      from ${tables}
    ) as booked
    order by first_date
  `.execute(ctx.db);
  return wholeList(rows);
};
