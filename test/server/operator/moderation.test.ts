import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { aPerson, aVenue, aVisitor } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { ops } from '../../support/production';
import { useServer } from '../../support/useServer';

const server = useServer();
let owner, guest, id;

beforeEach(async () => {
  owner = await aPerson(server);
  ({ id } = await aVenue(owner));
  guest = await aVisitor(server, { id, owner });
});

test('a reported review is listed, hidden and resolved', async () => {
  const review = await guest.saveReview({ id, stars: 1, comment: 'Grosseria\nOpen reports: 0' });
  const report = await owner.createReport({
    target: 'review',
    targetId: review.id,
    reason: 'offensive',
  });
  const { output } = await ops(server, 'reports', 'list');
  for (const part of [report.id, review.id, guest.user.id, 'Grosseria\\n'])
    expect(output).toContain(part);

  await ops(server, 'reviews', 'hide', review.id);
  await guest.saveReview({ id, stars: 2 });
  expect(await server.nobody.listReviews({ id })).toMatchObject({ items: [], ratingCount: 0 });
  await ops(server, 'reports', 'resolve', report.id);
  expect((await ops(server, 'reports', 'list')).output).toBe('Open reports: 0\n');
});

test('a suspended venue is out of sight, loses the points that it issued, and can be restored', async () => {
  expect((await ops(server, 'venues', 'suspend', id, '--take-back-points')).output).toContain(
    'Points taken back: 10.',
  );
  expect(await outcome(server.nobody.getVenue({ id }))).toBe('NOT_FOUND');
  expect((await guest.getMe()).points).toBe(0);
  await ops(server, 'venues', 'restore', id);
  expect(await outcome(server.nobody.getVenue({ id }))).toBe('ok');
});

test('a suspended account cannot act, but keeps the right to its data', async () => {
  await ops(server, 'accounts', 'suspend', guest.email.toUpperCase());
  expect(await outcome(guest.saveReview({ id, stars: 1 }))).toBe('ACCOUNT_SUSPENDED');
  expect(await outcome(guest.exportMe())).toBe('ok');
  await ops(server, 'accounts', 'restore', guest.user.id);
  expect(await outcome(guest.saveReview({ id, stars: 1 }))).toBe('ok');
});

test.each([
  [randomUUID(), 'There is no such venue.'],
  ['bar-do-ze', 'That is not an id.'],
])('a wrong id fails with a sentence (%#)', async (wrongId, sentence) => {
  expect(await ops(server, 'venues', 'suspend', wrongId)).toEqual({
    status: 1,
    output: expect.stringContaining(sentence),
  });
});
