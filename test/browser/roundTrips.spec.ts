import { expect, test } from './support/fixtures';
import { signInByMail, stored, text } from './support/steps';
import { aTour } from './support/tour';

/** Runs in the page. What the app asks for with no answer in hand goes out; nothing later does. */
function allowOneRoundTrip() {
  localStorage.removeItem('persist:offlineCache');
  const { send } = XMLHttpRequest.prototype;
  const held = [];
  let spent = false;
  let idle;
  XMLHttpRequest.prototype.send = function (body) {
    if (body) return send.call(this, body);
    if (spent) return;
    held.push(this);
    cancelIdleCallback(idle);
    idle = requestIdleCallback(() =>
      held.splice(0).forEach((request) => {
        request.addEventListener('load', () => (spent = true));
        if (request.readyState === request.OPENED) send.call(request);
      }),
    );
  };
}

for (const side of ['guest', 'venue']) {
  test(`each ${side} screen has its content after one round trip`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const { as, screens } = (await aTour(server))[side];
    const page = await openPhone({ as, path: 'account' });
    await expect.poll(() => stored(page)).toContain(as.email);
    await page.addInitScript(allowOneRoundTrip);
    for (const [path, words] of Object.entries(screens)) {
      await page.goto(`/${path}`);
      await expect.soft(text(page, words).first(), `/${path}`).toBeVisible();
    }
  });
}

test('Discover takes one round trip after sign-in, and none on the next start', async ({
  server,
  openPhone,
}) => {
  const { as, screens } = (await aTour(server)).guest;
  const page = await openPhone({ path: 'sign-in' });
  await page.evaluate(allowOneRoundTrip);
  await signInByMail(page, server, as.email);
  await expect(page.getByTestId('venue-card').first()).toContainText(screens['']);
  await expect.poll(() => stored(page)).toContain('distanceKm');

  await page.route('**/api/**', () => {});
  await page.reload();
  await expect(page.getByTestId('venue-card').first()).toContainText(screens['']);
  await expect(text(page, "You're offline")).toBeHidden();
});
