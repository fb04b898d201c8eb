import { expect, onTestFinished, test } from 'vitest';
import { aBusyPerson } from '../../support/busyPerson';
import { dump, restore } from '../../support/dump';
import { PAULISTA } from '../../support/factories';
import { ops } from '../../support/production';
import { createTestDatabase, startTestServer } from '../../support/testServer';
import { useServer } from '../../support/useServer';

const server = useServer();

test('a dump restored into an empty database serves the same data and passes the audit', async () => {
  const { person, photo } = await aBusyPerson(server, 'Ana Souza');
  const database = await createTestDatabase();
  await restore(database.url, await dump(server.databaseUrl));
  const restored = await startTestServer({ database });
  onTestFinished(restored.stop);
  restored.clock.set(server.clock.now());

  async function everythingAt({ url }) {
    const client = person.via({ url });
    const picture = await fetch(url + new URL(photo.url).pathname);
    const answers = [
      await client.exportMe(),
      await client.searchVenues(PAULISTA),
      await client.searchEvents(PAULISTA),
    ];
    return {
      answers: JSON.parse(JSON.stringify(answers).replaceAll(url, '')),
      picture: [picture.status, Buffer.from(await picture.arrayBuffer())],
    };
  }
  const original = await everythingAt(server);
  expect([original.picture[0], original.answers[1].items.length]).toEqual([200, 3]);
  expect(await everythingAt(restored)).toEqual(original);
  expect((await ops(restored, 'audit')).status).toBe(0);
});
