import { sql, type InferResult } from 'kysely';
import type { PublicContext } from '../../context';
import { toLocal } from '../../venueTime';
import { progressOn, type Visit } from './progress';

/** An operator's command has a database and a time, and no more. */
export type Reader = Pick<PublicContext, 'db' | 'now' | 'user'>;

/** The operator's challenges belong to no venue, so their dates are Brasília's. */
export const OPERATOR_TIME_ZONE = 'America/Sao_Paulo';

/** Challenges with their venue, and whether the caller has finished them. */
export const challenges = ({ db, user }: Reader) =>
  db
    .selectFrom('challenges')
    .leftJoin('venues', 'venues.id', 'challenges.venueId')
    .leftJoin('challengeProgress', (join) =>
      join
        .onRef('challengeId', '=', 'challenges.id')
        .on(sql<boolean>`challenge_progress.user_id = ${user?.id ?? null}`),
    )
    .selectAll('challenges')
    .select(['venues.name as venueName', 'timeZone', 'completedAt']);

export const isOpen = ({ now }: Reader) => sql<boolean>`(ends_at is null or ends_at > ${now})`;

export const openChallenges = (ctx: Reader) => challenges(ctx).where(isOpen(ctx));

type ChallengeRow = InferResult<ReturnType<typeof challenges>>[number];

/** The caller's check-ins since the oldest of these challenges that they have still to finish. */
export async function visitsFor({ db, user }: Reader, rows: ChallengeRow[]): Promise<Visit[]> {
  const openings = rows.filter((row) => !row.completedAt).map((row) => row.createdAt.getTime());
  if (!user || openings.length === 0) return [];
  return db
    .selectFrom('checkIns')
    .select(['id', 'venueId', 'eventId', 'at'])
    .where('userId', '=', user.id)
    .where('at', '>=', new Date(Math.min(...openings)))
    .execute();
}

export function presentChallenge(row: ChallengeRow, visits: Visit[]) {
  const localEndsAt = row.endsAt && toLocal(row.endsAt, row.timeZone ?? OPERATOR_TIME_ZONE);
  if (row.completedAt) return { ...row, localEndsAt, count: row.target, awaitsVenueVisit: false };
  const { count, awaitsVenueVisit } = progressOn(row, visits);
  // A target reached while the venue was unpublished is paid at the next check-in that counts.
  return { ...row, localEndsAt, count: Math.min(count, row.target - 1), awaitsVenueVisit };
}

export async function withProgress(ctx: Reader, rows: ChallengeRow[]) {
  const visits = await visitsFor(ctx, rows);
  return rows.map((row) => presentChallenge(row, visits));
}
