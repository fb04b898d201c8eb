import { expect } from 'vitest';
import { ops } from '../../../support/production';
import type { Deployment } from './deployment';
import { PLENTY } from './traffic';

export const PATIENTLY = { timeout: 90_000, interval: 100 };

const GUESTS_ROWS = `
  select users.id, points,
    array(select id || ' ' || status from reservations where user_id = users.id) as reservations,
    array(select topic from notifications where user_id = users.id) as news,
    array(select event_id from rsvps where user_id = users.id) as lists,
    array(select id from check_ins where user_id = users.id) as "checkIns",
    array(select points from ledger_entries where user_id = users.id order by 1) as ledger,
    array(select id || ' ' || status from redemptions where user_id = users.id) as codes,
    array(select id from reviews where user_id = users.id) as reviews
  from unnest($1::uuid[]) with ordinality as guests (id, place) join users using (id) order by place`;

const VENUES_COUNTS = `
  select booked, confirmed_count as listed, rating_count as rated, ${PLENTY} - stock as redeemed
  from slot_loads join events using (venue_id) join rewards using (venue_id) join venues on venues.id = venue_id
  where venue_id = $1`;

/** The database holds each write that was acknowledged, once, and nothing else. */
export async function expectEachWriteOnce(deployment: Deployment, { venue, nights }) {
  const guests = await deployment.pool.query(GUESTS_ROWS, [
    nights.map(({ guest }) => guest.user.id),
  ]);
  expect(guests.rows).toEqual(
    nights.map(({ guest, reservation, checkIn, redemption, review }) => ({
      id: guest.user.id,
      points: 5,
      reservations: [`${reservation.id} approved`],
      news: ['approved'],
      lists: [venue.event.id],
      checkIns: [checkIn.id],
      ledger: [-25, 10, 20],
      codes: [`${redemption.id} used`],
      reviews: [review.id],
    })),
  );
  const each = nights.length;
  expect((await deployment.pool.query(VENUES_COUNTS, [venue.id])).rows).toEqual([
    { booked: each, listed: each, rated: each, redeemed: each },
  ]);
  expect(await ops(deployment, 'audit')).toEqual({
    status: 0,
    output: expect.stringContaining('Differences: 0.'),
  });
}

/** Spares a test most of the two minutes after which a job that was taken counts as abandoned. */
const AGE_TAKEN_JOBS = `
  update graphile_worker._private_jobs set locked_at = now() - interval '2 minutes' where id in (
    select id from graphile_worker._private_jobs where locked_at < now() - interval '2 seconds' for update skip locked
  )`;

/** How many copies of their confirmation the guests hold, once the queue has run empty. */
export async function copiesMailed({ pool, smtp }: Deployment, { nights }, { hurry = false } = {}) {
  async function queued() {
    if (hurry) await pool.query(AGE_TAKEN_JOBS);
    return (await pool.query('select from graphile_worker.jobs')).rowCount;
  }
  await expect.poll(queued, PATIENTLY).toBe(0);
  return [...new Set(nights.map(({ guest }) => smtp.mailTo(guest.email).length))];
}
