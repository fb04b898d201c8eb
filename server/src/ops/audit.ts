import type { Command } from 'commander';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { withDatabase } from './withDatabase';

/** Each gives `id`, `stored` and `counted` in one statement, so it is sound while the server runs. */
const checks = {
  'balances equal the ledger': sql`
    select users.id, users.points as stored, coalesce(sum(entries.points), 0) as counted
    from users left join ledger_entries as entries on entries.user_id = users.id group by users.id`,
  'lists count their names': sql`
    select events.id, confirmed_count as stored, count(rsvps.id) as counted
    from events left join rsvps on event_id = events.id group by events.id`,
  'slots count their tables': sql`
    select concat_ws(' ', venue_id, date, slot) as id, coalesce(booked, 0) as stored, coalesce(held.count, 0) as counted
    from slot_loads full join (
      select venue_id, date, slot, count(*) from reservations where status in ('pending', 'approved') group by 1, 2, 3
    ) as held using (venue_id, date, slot)`,
  'ratings follow their reviews': sql`
    select venues.id, rating_sum || '/' || rating_count as stored, coalesce(sum(stars), 0) || '/' || count(stars) as counted
    from venues left join reviews on venue_id = venues.id and not hidden group by venues.id`,
  'check-ins were paid': sql`
    select check_ins.id, points_awarded as stored, coalesce(entries.points, 0) as counted
    from check_ins left join ledger_entries as entries
      on (entries.user_id, cause, ref_id) = (check_ins.user_id, 'check_in', check_ins.id)
    where check_ins.user_id is not null`,
  'finished challenges, and no others, were paid': sql`
    select concat_ws(' ', progress.user_id, challenge_id) as id, (completed_at is not null)::int as stored, (entries.id is not null)::int as counted
    from challenge_progress as progress left join ledger_entries as entries
      on (entries.user_id, cause, ref_id) = (progress.user_id, 'challenge', challenge_id)`,
  'codes were charged, and expired ones refunded': sql`
    select codes.id, case status when 'expired' then 0 else -cost_points end as stored, coalesce(sum(points), 0) as counted
    from redemptions as codes left join ledger_entries as entries
      on (entries.user_id, ref_id) = (codes.user_id, codes.id) and cause in ('redemption', 'refund')
    where codes.user_id is not null group by codes.id`,
};

/** Every stored count or balance that differs from the rows behind it. */
export async function findDifferences(db: Db) {
  const differences = [];
  for (const [check, query] of Object.entries(checks)) {
    const { rows } = await sql<Record<'id' | 'stored' | 'counted', string | number>>`
      select * from (${query}) as figures where stored <> counted
    `.execute(db);
    differences.push(rows.map((row) => ({ check, ...row })));
  }
  return differences.flat();
}

export function addAuditCommand(program: Command): void {
  program
    .command('audit')
    .description('check every stored count and balance against its rows; exits 1 on a difference')
    .action(async () => {
      const differences = await withDatabase(findDifferences);
      if (differences.length > 0) {
        console.table(differences.slice(0, 100));
        process.exitCode = 1;
      }
      console.log(`Checks: ${Object.keys(checks).length}. Differences: ${differences.length}.`);
    });
}
