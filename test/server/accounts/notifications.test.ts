import { HOUR_MS } from '@partiu/contract';
import { contextOf } from '@partiu/server/context';
import { notify } from '@partiu/server/modules/notifications/notify';
import { expect, test } from 'vitest';
import { aPerson } from '../../support/factories';
import { deliveredTo, useServer } from '../../support/useServer';

const server = useServer();

const tell = (people, body, mailForMs?) =>
  notify(contextOf(server.services), {
    to: people.map(({ user }) => user.id),
    kind: 'reward',
    topic: 'refunded',
    refId: people[0].user.id,
    link: 'rewards',
    wording: { 'pt-BR': { title: 'Olá', body }, en: { title: 'Hello', body } },
    mail: mailForMs && { until: new Date(server.clock.now().getTime() + mailForMs) },
  });

test('each person is told, and mailed, in their own language', async () => {
  const people = [await aPerson(server, 'Ana'), await aPerson(server, 'Ann', 'en')];
  await tell(people, '…', HOUR_MS);
  for (const [index, title] of ['Olá', 'Hello'].entries()) {
    expect((await people[index].listNotifications()).items).toMatchObject([{ title, read: false }]);
    const text = expect.stringContaining(`${server.url}/open/rewards`);
    expect(await deliveredTo(server, people[index].email)).toMatchObject([
      { subject: title, text },
    ]);
  }
});

test('mail is dropped when its moment has passed, or the person turned it off', async () => {
  const [late, quiet] = [await aPerson(server), await aPerson(server)];
  await quiet.updateMe({ mailEnabled: false });
  await tell([late], '…', -1);
  await tell([quiet], '…', HOUR_MS);
  for (const person of [late, quiet]) {
    expect(await deliveredTo(server, person.email)).toEqual([]);
    expect((await person.getMe()).unreadNotifications).toBe(1);
  }
});

test('markup stays text in a mail', async () => {
  const ana = await aPerson(server);
  await tell([ana], '<b>Zé & Cia', HOUR_MS);
  const [{ html, text }] = await deliveredTo(server, ana.email);
  expect(html).toContain('&lt;b&gt;Zé &amp; Cia');
  expect(text).toContain('<b>Zé & Cia');
});

test('the history pages newest first, and reading leaves newer ones unread', async () => {
  const ana = await aPerson(server);
  for (const body of ['1', '2', '3']) await tell([ana], body);
  const first = await ana.listNotifications({ limit: 2 });
  const second = await ana.listNotifications({ limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ body }) => body)).toEqual(['3', '2', '1']);
  expect(second.nextCursor).toBeNull();

  await ana.markNotificationsRead({ id: first.items[1].id });
  expect((await ana.listNotifications()).items.map(({ read }) => read)).toEqual([
    false,
    true,
    true,
  ]);
});
