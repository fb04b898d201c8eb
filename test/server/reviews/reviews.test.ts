import { beforeEach, expect, test } from 'vitest';
import { aPerson, aVenue, aVisitor } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { useSecondProcess } from '../../support/secondProcess';
import { useServer } from '../../support/useServer';

const server = useServer();
const second = useSecondProcess(server);
let owner, id;
const visitor = (name?) => aVisitor(server, { id, owner }, name);
const reviews = (reader = server.nobody) => reader.listReviews({ id });

beforeEach(async () => {
  owner = await aPerson(server);
  ({ id } = await aVenue(owner));
});

test('a review needs a check-in, and staff may not write one', async () => {
  expect(await outcome((await aPerson(server)).saveReview({ id, stars: 5 }))).toBe(
    'CHECKIN_REQUIRED',
  );
  const host = await visitor();
  await owner.inviteStaff({ id, email: host.email });
  expect(await outcome(host.saveReview({ id, stars: 5 }))).toBe('OWN_VENUE');
});

test('the rating follows creating, editing and deleting', async () => {
  const [ana, bia] = [await visitor(), await visitor()];
  await ana.saveReview({ id, stars: 5 });
  await bia.saveReview({ id, stars: 2 });
  expect(await reviews()).toMatchObject({
    ratingAvg: 3.5,
    ratingCount: 2,
    spread: [0, 1, 0, 0, 1],
  });
  await bia.saveReview({ id, stars: 4 });
  expect(await reviews()).toMatchObject({
    ratingAvg: 4.5,
    ratingCount: 2,
    spread: [0, 0, 0, 1, 1],
  });
  await ana.deleteReview({ id });
  expect(await server.nobody.getVenue({ id })).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('the rating is right after 30 guests write, edit and delete at once', async () => {
  const guests = await Promise.all(Array.from({ length: 30 }, () => visitor()));
  await Promise.all(
    guests.map(second.alternate).map(async (guest, index) => {
      await guest.saveReview({ id, stars: 1 });
      await (index < 10
        ? guest.deleteReview({ id })
        : guest.saveReview({ id, stars: 4 + (index % 2) }));
    }),
  );
  expect(await reviews()).toMatchObject({
    ratingAvg: 4.5,
    ratingCount: 20,
    spread: [0, 0, 0, 10, 10],
  });
});

test.each([
  ['Ana Maria Souza', 'Ana S.'],
  ['joão ávila', 'joão Á.'],
  ['Pelé', 'Pelé'],
])('%s signs in public as %s', async (name, authorName) => {
  await (await visitor(name)).saveReview({ id, stars: 5 });
  const [review] = (await reviews()).items;
  expect(review).toMatchObject({ authorName, mine: false });
  expect(review.userId).toBeNull();
});

test('the venue replies once', async () => {
  const review = await (await visitor()).saveReview({ id, stars: 3 });
  await owner.replyToReview({ id: review.id, reply: 'Obrigado!' });
  expect(await outcome(owner.replyToReview({ id: review.id, reply: 'Pensando bem…' }))).toBe(
    'ALREADY_REPLIED',
  );
  expect((await reviews()).items).toMatchObject([{ reply: 'Obrigado!' }]);
});

test('a blocked author is hidden from the blocker alone, until unblocked', async () => {
  const reader = await aPerson(server);
  const review = await (await visitor('Caio Rude')).saveReview({ id, stars: 1 });
  const block = await reader.blockAuthor({ reviewId: review.id });
  expect([(await reviews(reader)).items.length, (await reviews()).items.length]).toEqual([0, 1]);
  expect((await reader.listBlocks()).items).toMatchObject([{ authorName: 'Caio R.' }]);
  await reader.unblockAuthor({ id: block.id });
  expect((await reviews(reader)).items).toHaveLength(1);
});
