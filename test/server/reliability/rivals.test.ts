import { shiftDate } from '@partiu/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { aPerson, aPlace, aVisitor, qrOf } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { useDeployment } from './faults/deployment';

// Races too narrow to meet by chance. The test is the rival, and stops a request at a lock.

const deployment = useDeployment();

const WAITING = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';

/** Runs `statement`, lets `call` run into its locks, does `meanwhile`, and commits. */
async function against(statement, id, call, meanwhile?) {
  const { pool } = deployment;
  const rival = await pool.connect();
  try {
    const [{ pid }] = (await rival.query('select pg_backend_pid() as pid')).rows;
    await rival.query('begin');
    await rival.query(statement, [id]);
    const result = outcome(call());
    await expect.poll(async () => (await pool.query(WAITING, [pid])).rowCount).toBeGreaterThan(0);
    await meanwhile?.(rival);
    await rival.query('commit');
    return await result;
  } finally {
    rival.release(true);
  }
}

const DELETION = 'delete from users where id = $1';

async function cast() {
  const stage = deployment.stage();
  const [venue, guest] = await Promise.all([aPlace(stage), aPerson(stage)]);
  const date = shiftDate(venue.localNow.slice(0, 10), 2);
  const book = (who = guest) =>
    who.createReservation({ venueId: venue.id, date, slot: '20:00', partySize: 2 });
  return { stage, venue, guest, book };
}

test("a request that is a deadlock's victim is run again, unseen by its client", async () => {
  // PostgreSQL may pick the rival instead, which shows nothing, so then the scene is played again.
  for (let rivalSurvived = false; !rivalSurvived;) {
    const { venue, guest, book } = await cast();
    const closeTheCircle = async (rival) => {
      const locking = rival.query('select from users where id = $1 for update', [guest.user.id]);
      rivalSurvived = (await outcome(locking)) === 'ok';
    };
    const lockVenue = 'select from venues where id = $1 for update';
    expect(await against(lockVenue, venue.id, book, closeTheCircle)).toBe('ok');
    expect((await guest.listReservations()).items).toHaveLength(1);
  }
});

test('a booking stands when a host who should hear of it is being deleted', async () => {
  const { stage, venue, book } = await cast();
  const host = await aPerson(stage);
  await venue.owner.inviteStaff({ id: venue.id, email: host.email });
  expect(await against(DELETION, host.user.id, book)).toBe('ok');
  expect((await venue.owner.listNotifications()).items).toMatchObject([{ topic: 'requested' }]);
});

test('blocking an author who is being deleted finds no review', async () => {
  const { stage, venue, guest } = await cast();
  const author = await aVisitor(stage, venue);
  const review = await author.saveReview({ id: venue.id, stars: 1 });
  const block = () => guest.blockAuthor({ reviewId: review.id });
  expect(await against(DELETION, author.user.id, block)).toBe('NOT_FOUND');
});

test('an upload by an account that is being deleted is refused', async () => {
  const { guest } = await cast();
  const create = { width: 64, height: 48, channels: 3, background: 'teal' } as const;
  const picture = await sharp({ create }).jpeg().toBuffer();
  const upload = () => guest.uploadPhoto(picture);
  expect(await against(DELETION, guest.user.id, upload)).toBe('UNAUTHENTICATED');
});

test("a write does not slip past its account's suspension", async () => {
  const { guest, book } = await cast();
  const suspension = 'update users set suspended_at = now() where id = $1';
  expect(await against(suspension, guest.user.id, book)).toBe('ACCOUNT_SUSPENDED');
});

test.each([
  ['booking', 'NOT_FOUND'],
  ['check-in', 'CHECK_IN_CLOSED'],
  ['review', 'NOT_FOUND'],
])("a %s does not slip past its venue's suspension", async (write, refusal) => {
  const { stage, venue, guest, book } = await cast();
  const visitor = await aVisitor(stage, venue);
  const payload = await qrOf(venue);
  const writes = {
    booking: book,
    'check-in': () => guest.checkIn({ payload }),
    review: () => visitor.saveReview({ id: venue.id, stars: 5 }),
  };
  const suspension = `
    update venues set suspended_at = now() where id = (select id from venues where id = $1 for update)`;
  expect(await against(suspension, venue.id, writes[write])).toBe(refusal);
});

test('a guest who changes language while the venue closes down still loses the table', async () => {
  const { stage, venue, book } = await cast();
  const traveller = await aPerson(stage, 'Ann Smith', 'en');
  const [first, second] = [await book(), await book(traveller)];
  const closing = await against(
    'select from reservations where id = $1 for update',
    first.id,
    () => venue.owner.deleteMe(),
    () => traveller.updateMe({ language: 'pt-BR' }),
  );
  expect(closing).toBe('ok');
  expect(await traveller.getReservation({ id: second.id })).toMatchObject({ status: 'cancelled' });
});
