import type { Page } from '@playwright/test';
import buildServer from '../support/buildServer';
import { anEvent } from '../support/events';
import { aPerson, aPlace, aVisitor, visit } from '../support/factories';
import { ops } from '../support/production';
import { expect, test } from './support/fixtures';
import { button, field, radio, sheet, tab, text } from './support/steps';

async function aReview(server, place, author, stars, comment) {
  const guest = await aVisitor(server, place, author);
  return guest.saveReview({ id: place.id, stars, comment });
}

const summary = (page: Page) => page.getByTestId('rating-summary');

test('Rate waits for a check-in, and a review moves the rating when made, edited and deleted', async ({
  server,
  openPhone,
}) => {
  const place = await aPlace(server);
  await aReview(server, place, 'Caio Prado', 2, 'Demorou.');
  const ana = await aPerson(server);
  const phone = await openPhone({ as: ana, path: `venues/${place.id}` });
  await expect(button(phone, 'Rate')).toBeDisabled();
  await expect(text(phone, 'Check in here to rate this venue.')).toBeVisible();

  await visit(ana, place);
  await phone.reload();
  await tab(phone, 'Reviews').click();
  await expect(summary(phone)).toContainText('2.0');
  await button(phone, 'Rate').click();
  await radio(phone, '5 stars').click();
  await field(phone, 'Comment (optional)').fill('Chope <b>gelado</b> 🍺');
  await button(phone, 'Publish review').click();
  await expect(summary(phone)).toContainText(/3\.5.*2 reviews/);
  await expect(text(phone, 'Chope <b>gelado</b> 🍺')).toBeVisible();

  await button(phone, 'Edit my review').click();
  await expect(field(phone, 'Comment (optional)')).toHaveValue('Chope <b>gelado</b> 🍺');
  await radio(phone, '4 stars').click();
  await button(phone, 'Save').click();
  await expect(summary(phone)).toContainText(/3\.0.*2 reviews/);

  await button(phone, 'Edit my review').click();
  await radio(phone, '1 star').click();
  await button(phone, 'Delete review').click();
  await button(phone, 'Delete').click();
  await expect(summary(phone)).toContainText(/2\.0.*1 review/);
  await expect(button(phone, 'Rate')).toBeEnabled();
});

test('the owner replies once, and anyone can read the reply', async ({ server, openPhone }) => {
  const place = await aPlace(server);
  await aReview(server, place, 'Caio Prado', 3, 'Demorou.');
  const manager = await openPhone({ as: place.owner, path: 'manage/reviews' });
  await button(manager, 'Reply to Caio P.').click();
  await field(manager, 'Your reply').fill('Reforçamos a cozinha.');
  await button(manager, 'Publish reply').click();
  await expect(text(manager, 'Reply from the venue')).toBeVisible();
  await expect(button(manager, 'Reply to Caio P.')).toBeHidden();

  const stranger = await openPhone({ path: `venues/${place.id}` });
  await tab(stranger, 'Reviews').click();
  await expect(text(stranger, 'Reforçamos a cozinha.')).toBeVisible();
});

test('a blocked author is hidden until unblocked, and still counts in the rating', async ({
  server,
  openPhone,
}) => {
  const place = await aPlace(server);
  await aReview(server, place, 'Bia Lima', 5, 'Adorei.');
  await aReview(server, place, 'Caio Prado', 1, 'Detestei.');
  const phone = await openPhone({ as: await aPerson(server), path: `venues/${place.id}` });
  await tab(phone, 'Reviews').click();
  await button(phone, 'Options for the review by Caio P.').click();
  await button(phone, /^Block Caio P\./).click();
  await button(phone, 'Block').click();
  await expect(sheet(phone)).toHaveCount(0);
  await expect(text(phone, 'Adorei.')).toBeVisible();
  await expect(text(phone, 'Detestei.')).toBeHidden();
  await expect(summary(phone)).toContainText(/3\.0.*2 reviews/);

  await phone.goto('account');
  await button(phone, 'Blocked authors').click();
  await button(phone, 'Unblock Caio P.').click();
  await expect(text(phone, "You haven't blocked anyone")).toBeVisible();
  await phone.goto(`venues/${place.id}`);
  await tab(phone, 'Reviews').click();
  await expect(text(phone, 'Detestei.')).toBeVisible();
});

test('reports of a review, a venue and an event reach the operator, who hides the review and resolves them', async ({
  server,
  openPhone,
}) => {
  buildServer();
  server.clock.set('2027-03-05T18:00-03:00');
  const place = await aPlace(server);
  const event = await anEvent(place.owner, place);
  const review = await aReview(server, place, 'Caio Prado', 1, 'Ganhe dinheiro em casa!');
  const phone = await openPhone({ as: await aPerson(server), path: `events/${event.id}` });
  async function sendReport(reason) {
    await radio(phone, reason).click();
    await button(phone, 'Send report').click();
    await expect(sheet(phone)).toHaveCount(0);
  }

  await button(phone, 'Report event').click();
  await sendReport('Something illegal');
  await phone.goto(`venues/${place.id}`);
  await button(phone, 'Report this venue').click();
  await sendReport('False information');
  await tab(phone, 'Reviews').click();
  await button(phone, 'Options for the review by Caio P.').click();
  await button(phone, /^Report review/).click();
  await field(phone, 'Tell us more (optional)').fill('Parece golpe');
  await button(phone, 'Send report').click();
  await expect(text(phone, 'Choose a reason.')).toBeVisible();
  await sendReport('Spam or scam');

  const { output } = await ops(server, 'reports', 'list');
  for (const words of [event.name, place.name, review.comment, 'Parece golpe', 'Open reports: 3'])
    expect(output).toContain(words);
  await ops(server, 'reviews', 'hide', review.id);
  await Promise.all(
    [...output.matchAll(/\bid: '(.+)'/g)].map(([, id]) => ops(server, 'reports', 'resolve', id)),
  );
  expect((await ops(server, 'reports', 'list')).output).toContain('Open reports: 0');

  await phone.reload();
  await tab(phone, 'Reviews').click();
  await expect(text(phone, 'Nobody has reviewed it yet')).toBeVisible();
});
