import { notify } from '@partiu/server/modules/notifications/notify';
import { aHouse } from '../support/reservations';
import { expect, test } from './support/fixtures';
import { button, tab, text } from './support/steps';

test.beforeEach(({ server }) => server.clock.set('2027-03-05T12:00-03:00'));

test('with no push the bell finds news by itself, and the notification opens its reservation', async ({
  server,
  openPhone,
}) => {
  const { guest, book, approve } = await aHouse(server);
  const reservation = await book({ note: 'Mesa na calçada' });
  const phone = await openPhone({
    as: guest,
    async before(page) {
      await page.clock.install({ time: server.clock.now() });
      // Silences the development push, which alone asks for ten.
      await page.route(/notifications\?limit=10/, (route) =>
        route.fulfill({ json: { items: [] } }),
      );
    },
  });
  await expect(button(phone, 'Notifications')).toBeVisible();

  await approve(reservation);
  await phone.clock.fastForward(30_000);
  await button(phone, 'Notifications, 1 unread').click();
  await expect.poll(() => guest.getMe()).toMatchObject({ unreadNotifications: 0 });
  await button(phone, /^New, Reservation approved/).click();
  await expect(text(phone, 'Mesa na calçada')).toBeVisible();

  await button(phone, 'Back').click();
  await button(phone, 'Back').click();
  await button(phone, 'Notifications').click();
  await expect(button(phone, /^Reservation approved/)).toBeVisible();
});

test("a notification's link opens from a cold start, for the guest and for the venue", async ({
  server,
  openPhone,
}) => {
  const { guest, owner, book, approve } = await aHouse(server);
  const newestLink = async (person) => (await person.listNotifications()).items[0].link;
  const reservation = await book({ note: 'Mesa na calçada' });
  const manager = await openPhone({ as: owner, path: await newestLink(owner) });
  await expect(tab(manager, 'Requests')).toHaveAttribute('aria-selected', 'true');

  await approve(reservation);
  const phone = await openPhone({ as: guest, path: await newestLink(guest) });
  await expect(text(phone, 'Mesa na calçada')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(tab(phone, 'Discover')).toBeVisible();
});

test('the history is paged, newest first, and marks what was new on later pages too', async ({
  server,
  openPhone,
}) => {
  const { guest, venue } = await aHouse(server);
  for (let number = 1; number <= 26; number++) {
    const words = { title: `News ${number}`, body: 'Something happened.' };
    const now = new Date(server.clock.now().getTime() - (30 - number) * 60_000);
    await notify(
      { ...server.services, now },
      {
        to: [guest.user.id],
        kind: 'reward',
        topic: 'news',
        refId: venue.id,
        link: 'rewards',
        wording: { en: words, 'pt-BR': words },
      },
    );
    if (number === 1)
      await guest.markNotificationsRead({ id: (await guest.listNotifications()).items[0].id });
  }
  const phone = await openPhone({ as: guest });
  await button(phone, 'Notifications, 25 unread').click();
  await button(phone, /^New, News 26,/).hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 1500);
    await expect(button(phone, /^News 1,/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(button(phone, /^New, News 2,/)).toBeVisible();
});
