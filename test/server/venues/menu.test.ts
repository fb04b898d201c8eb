import { limits } from '@partiu/contract';
import { expect, test } from 'vitest';
import { aPerson, aVenue } from '../../support/factories';
import { outcome, tally } from '../../support/outcomes';
import { useServer } from '../../support/useServer';

const server = useServer();

async function aMenu(outline = { Food: ['a', 'b', 'c'], Drinks: ['d'] }) {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  const ids = {};
  for (const [title, names] of Object.entries(outline)) {
    ids[title] = (await owner.createMenuSection({ id, name: title })).id;
    for (const name of names)
      ids[name] = (await owner.createMenuItem({ id: ids[title], name, priceCents: 850 })).id;
  }
  const read = async () => (await server.nobody.getMenu({ id })).items;
  const numbered = ({ order, name }) => `${order}${name}`;
  const shown = async () =>
    (await read()).map((section) => [section, ...section.items].map(numbered).join(' '));
  return { owner, id, ids, read, shown };
}

test('sections and items move to the place asked for, and their neighbours make room', async () => {
  const { owner, id, ids, shown } = await aMenu();
  expect(await shown()).toEqual(['0Food 0a 1b 2c', '1Drinks 0d']);

  await owner.updateMenuItem({ id: ids.c, order: 0 });
  expect((await owner.updateMenuItem({ id: ids.a, order: 99 })).order).toBe(2);
  await owner.createMenuItem({ id: ids.Drinks, name: 'e', priceCents: 0, order: 0 });
  await owner.updateMenuSection({ id: ids.Food, order: 1, name: 'Snacks' });
  await owner.createMenuSection({ id, name: 'Specials', order: 1 });
  expect(await shown()).toEqual(['0Drinks 0e 1d', '1Specials', '2Snacks 0c 1b 2a']);
});

test('moving to another section or deleting leaves no gap', async () => {
  const { owner, ids, shown } = await aMenu();
  await owner.updateMenuItem({ id: ids.a, sectionId: ids.Drinks });
  expect(await shown()).toEqual(['0Food 0b 1c', '1Drinks 0d 1a']);
  await owner.deleteMenuItem({ id: ids.d });
  await owner.deleteMenuSection({ id: ids.Food });
  expect(await shown()).toEqual(['0Drinks 0a']);
});

test('an edit changes only what it names', async () => {
  const { owner, ids, read } = await aMenu();
  const before = await read();
  await owner.updateMenuSection({ id: ids.Food });
  await owner.updateMenuItem({ id: ids.a });
  expect(await read()).toEqual(before);

  await owner.updateMenuItem({ id: ids.a, soldOut: true, sectionId: ids.Food });
  expect((await read())[0].items[0]).toEqual({ ...before[0].items[0], soldOut: true });
});

test("an item cannot move to another venue's section, even of the same owner", async () => {
  const { owner, ids, shown } = await aMenu();
  const elsewhere = await owner.createMenuSection({ id: (await aVenue(owner)).id, name: 'Other' });
  expect(await outcome(owner.updateMenuItem({ id: ids.a, sectionId: elsewhere.id }))).toBe(
    'NOT_FOUND',
  );
  expect(await shown()).toEqual(['0Food 0a 1b 2c', '1Drinks 0d']);
});

test('racing requests pass neither limit', async () => {
  const { owner, id, ids } = await aMenu({ Food: [], Drinks: [] });
  const rows = (length, row) =>
    Array.from({ length }, (_, order) => ({ ...row, name: 'x', order }));
  await server.db
    .insertInto('menuSections')
    .values(rows(limits.menuSections - 3, { venueId: id }))
    .execute();
  await server.db
    .insertInto('menuItems')
    .values(rows(limits.menuItems - 1, { sectionId: ids.Food, priceCents: 1 }))
    .execute();

  const thrice = (call) => tally([call(), call(), call()]);
  expect(await thrice(() => owner.createMenuSection({ id, name: 'More' }))).toEqual({
    ok: 1,
    LIMIT_REACHED: 2,
  });
  expect(
    await thrice(() => owner.createMenuItem({ id: ids.Drinks, name: 'More', priceCents: 1 })),
  ).toEqual({ ok: 1, LIMIT_REACHED: 2 });
});
