import {
  limits,
  maxChallengePoints,
  shiftDate,
  type Endpoints,
  type ParsedArgs,
} from '@partiu/contract';
import { sql } from 'kysely';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { serviceDayStart } from '../../venueTime';
import {
  challenges,
  openChallenges,
  OPERATOR_TIME_ZONE,
  presentChallenge,
  type Reader,
} from './records';

type Terms = Omit<ParsedArgs<Endpoints['createChallenge']>, 'id'>;

const readChallenge = async (ctx: Reader, id: string) =>
  presentChallenge(
    await challenges(ctx).where('challenges.id', '=', id).executeTakeFirstOrThrow(),
    [],
  );

/** Without a venue, it is the operator's. */
export async function openChallenge(
  ctx: Reader,
  { lastDate, ...terms }: Terms,
  venue?: { id: string; timeZone: string },
) {
  if (lastDate && terms.endsAt) refuse('INVALID_INPUT', 'Give endsAt or lastDate, not both.');
  const endsAt = lastDate
    ? serviceDayStart(shiftDate(lastDate, 1), venue?.timeZone ?? OPERATOR_TIME_ZONE)
    : terms.endsAt;
  if (endsAt && endsAt <= ctx.now) refuse('INVALID_INPUT', 'A challenge cannot end in the past.');
  if (endsAt && endsAt.getUTCFullYear() > ctx.now.getUTCFullYear() + 100)
    refuse('INVALID_INPUT', 'A challenge ends within 100 years, or has no end.');

  const { id } = await ctx.db
    .insertInto('challenges')
    .values({ ...terms, endsAt, venueId: venue?.id, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readChallenge(ctx, id);
}

export const createChallenge: Handler<Endpoints['createChallenge']> = async (
  ctx,
  { id, ...terms },
) => {
  if (terms.rewardPoints > maxChallengePoints(terms.target)) refuse('CHALLENGE_PAYS_TOO_MUCH');
  const venue = await ctx.db
    .selectFrom('venues')
    .select(['id', 'timeZone'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  // The count cannot go stale: only the owner adds to it, and an account writes one thing at a time.
  const open = await openChallenges(ctx).where('challenges.venueId', '=', id).execute();
  if (open.length >= limits.openChallengesPerVenue) refuse('TOO_MANY_CHALLENGES');
  return openChallenge(ctx, terms, venue);
};

/** What it has paid stays paid. Ending it twice changes nothing. */
export async function endChallenge(ctx: Reader, { id }: { id: string }) {
  await ctx.db
    .updateTable('challenges')
    .set({ endsAt: sql`least(ends_at, ${ctx.now})` })
    .where('id', '=', id)
    .execute();
  return readChallenge(ctx, id);
}
