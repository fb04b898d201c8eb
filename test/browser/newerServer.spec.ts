import { endpoints } from '@partiu/contract';
import { aPerson, aVenue } from '../support/factories';
import { expect, test } from './support/fixtures';
import { button, text } from './support/steps';
import { aTour } from './support/tour';

const UNKNOWN = 'from_the_future';

/** `field:value` for each value of each enum that any answer of the contract holds. */
const enumValues = new Set();
for (const { output } of Object.values(endpoints)) {
  JSON.stringify(output?.toJSONSchema({ io: 'input', unrepresentable: 'any' }), (name, node) => {
    for (const choice of node?.anyOf ?? [node])
      choice?.enum?.forEach((value) => enumValues.add(`${name}:${value}`));
    return node;
  });
}

for (const side of ['guest', 'venue']) {
  test(`each ${side} screen bears a value that it does not know in every enum`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const { as, screens } = (await aTour(server))[side];
    const replaced = new Set();
    let spared = '';
    const page = await openPhone({
      as,
      path: 'account',
      before: (page) =>
        page.route('**/api/**', async (route) => {
          if (route.request().method() !== 'GET') return route.continue();
          const response = await route.fetch();
          const json = JSON.parse(await response.text(), (name, value) => {
            if (name === spared || !enumValues.has(`${name}:${value}`)) return value;
            replaced.add(name);
            return UNKNOWN;
          });
          await route.fulfill({ response, json });
        }),
    });
    async function expectShown(words) {
      await expect.soft(text(page, words).first(), page.url()).toBeVisible();
      expect.soft(await page.locator('body').ariaSnapshot(), page.url()).not.toContain(UNKNOWN);
    }

    await expectShown(as.email);
    // An unknown role closes the owner's screens.
    spared = 'role';
    for (const [path, words] of Object.entries(screens)) {
      await page.goto(`/${path}`);
      await expectShown(words);
    }
    expect([...replaced]).toEqual(expect.arrayContaining(['category', 'crowd', 'kind', 'status']));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

test('a link to anything deleted says so, and has a way back', async ({ server, openPhone }) => {
  test.slow();
  const owner = await aPerson(server);
  await aVenue(owner);
  const id = crypto.randomUUID();
  const page = await openPhone({ as: owner });
  for (const path of [
    `venues/${id}`,
    `venues/${id}/reserve`,
    `venues/${id}/review`,
    `events/${id}`,
    `redemptions/${id}`,
    `addresses/edit?id=${id}`,
    `manage/events/${id}/door`,
    `manage/events/${id}/qr`,
    `manage/events/edit?id=${id}`,
    `manage/rewards/edit?id=${id}`,
    `manage/menu/item?id=${id}`,
    `manage/reviews/${id}`,
  ]) {
    await page.goto(`/${path}`);
    await expect.soft(text(page, "We couldn't find that"), path).toBeVisible();
    await expect.soft(button(page, 'Back'), path).toBeVisible();
  }
});
