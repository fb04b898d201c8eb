import { sql } from 'kysely';
import type { UserContext } from '../../context';
import { visitedVenueIds } from '../checkIns/visitedVenues';
import type { Movement } from '../points/movePoints';
import { countsTowards, progressOn, type Visit } from './progress';
import { openChallenges, presentChallenge, visitsFor } from './records';

/** The operator's, and those of published venues that the guest has visited. */
function unfinishedChallenges(ctx: UserContext) {
  // The lock keeps a payment from slipping past its venue's suspension.
  const issuers = sql`array(
    select id from venues
    where id = any(${visitedVenueIds(ctx)}) and listed and exists (select from challenges where venue_id = venues.id)
    for key share
  )`;
  return openChallenges(ctx)
    .where(sql<boolean>`(challenges.venue_id is null or challenges.venue_id = any(${issuers}))`)
    .where('completedAt', 'is', null)
    .orderBy('challenges.id')
    .execute();
}

/** Records what a new check-in does for the guest's challenges, and says what the finished ones pay. */
export async function advanceChallenges(ctx: UserContext, visit: Visit) {
  const matching = (await unfinishedChallenges(ctx)).filter((row) => countsTowards(row, visit));
  if (matching.length === 0) return { challenges: [], payments: [] };

  const userId = ctx.user.id;
  const visits = await visitsFor(ctx, matching);
  const challenges = matching.map((row) => {
    const completedAt = progressOn(row, visits).count === row.target ? ctx.now : null;
    return presentChallenge({ ...row, completedAt }, visits);
  });

  const progress = challenges.map(({ id, count, completedAt }) => ({ id, count, completedAt }));
  await sql`
    insert into challenge_progress (user_id, challenge_id, count, completed_at)
    select ${userId}::uuid, * from jsonb_to_recordset(${JSON.stringify(progress)}::jsonb)
      as progress (id uuid, count integer, "completedAt" timestamptz)
    on conflict (user_id, challenge_id) do update set count = excluded.count, completed_at = excluded.completed_at
  `.execute(ctx.db);

  const payments = challenges
    .filter(({ completedAt }) => completedAt)
    .map(({ id, venueId, title, rewardPoints }): Movement => ({
      userId,
      points: rewardPoints,
      cause: 'challenge',
      refId: id,
      venueId,
      title,
    }));
  return { challenges, payments };
}
