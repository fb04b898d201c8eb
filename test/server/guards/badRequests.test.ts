import { endpoints, pathParamNames } from '@partiu/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPerson } from '../../support/factories';
import { useServer } from '../../support/useServer';
import { oddText, runs } from './oddValues';
import { insider, samples } from './samples';
import { aScene, picture } from './scene';
import { call, exchange, expectAnswerOrRefusal, expectRefusal, json, multipart } from './wire';

const server = useServer();
const names = Object.keys(endpoints);

test('an id that is not one, or names nothing, is not found on any route', async () => {
  const scene = await aScene(server);
  for (const name of names.filter((name) => pathParamNames(endpoints[name]).length > 0)) {
    const caller = insider(scene, endpoints[name]);
    const args = endpoints[name].input ? await samples[name](scene, caller) : {};
    for (const id of ['\0', "1' or '1", 'x'.repeat(2000)])
      expectRefusal(await call(server, caller, name, { ...args, id }), endpoints[name], name);

    const { status } = await call(server, caller, name, { ...args, id: caller.user.id });
    const isSafeToRepeat = name === 'removeFavourite' || name === 'deleteReview';
    expect(status, name).toBe(isSafeToRepeat ? 204 : 404);
  }
});

test('a body that is not a JSON object is refused on every route that takes one', async () => {
  const { id, owner } = await aScene(server);
  const bodies = [
    ...['{"a":', '[]', '7', '{"__proto__":{"a":1}}', Buffer.from([0xff, 0xfe, 0x7b])].map(json),
    'plain text',
    new URLSearchParams({ name: 'form' }),
    multipart('a file'),
  ];
  for (const name of names.filter((name) => endpoints[name].method !== 'GET')) {
    const takesOne = endpoints[name].input || endpoints[name].upload;
    for (const [index, body] of bodies.slice(0, takesOne ? undefined : 1).entries()) {
      const answer = await call(server, owner, name, { id }, { body });
      expectRefusal(answer, endpoints[name], `${name} #${index}`);
      expect(answer.status, `${name} #${index}`).toBe(400);
    }
  }
});

test('odd headers are refused or ignored', async () => {
  const guest = await aPerson(server);
  const header = fc.constantFrom(
    'authorization',
    'idempotency-key',
    'content-type',
    'content-encoding',
    'accept-encoding',
    'accept-language',
    'x-forwarded-for',
    'origin',
  );
  const value = fc.oneof(
    fc.string(),
    fc.constantFrom('Bearer ', 'ÿ', '*;q=x', 'multipart/form-data', 'a'.repeat(5000)),
  );
  await fc.assert(
    fc.asyncProperty(fc.dictionary(header, value, { minKeys: 1, maxKeys: 2 }), async (headers) => {
      expectAnswerOrRefusal(await call(server, guest, 'updateMe', { language: 'en' }, { headers }));
      expect((await exchange(server, '/terms', { headers })).status).toBe(200);
    }),
    runs(50),
  );
});

test('a damaged photo or upload is taken or refused', async () => {
  const guest = await aPerson(server);
  const damage = fc.array(fc.tuple(fc.nat(picture.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(damage, async (bytes) => {
      const file = Buffer.from(picture);
      for (const [index, byte] of bytes) file[index] = byte;
      expectAnswerOrRefusal(await call(server, guest, 'uploadPhoto', file), 'uploadPhoto');
    }),
    runs(20),
  );

  const part = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc\r\n';
  const headers = { 'content-type': 'multipart/form-data; boundary=cut' };
  for (const body of [
    'nothing',
    '--cut--',
    part,
    `${part}${part}--cut--`,
    '--cut\r\n\0\r\n\r\n\r\n--cut--',
  ])
    expectRefusal(
      await call(server, guest, 'uploadPhoto', {}, { body, headers }),
      endpoints.uploadPhoto,
      body,
    );
});

test('pages and pictures answer any address with a page or a refusal', async () => {
  const path = fc.constantFrom(
    '/open/venues/*',
    '/open/events/*',
    '/open/*',
    '/previews/*.jpg',
    '/photos/*/card.webp',
    '/photos/*',
    '/terms?lang=*',
    '/privacy?lang=*&lang=*',
    '/delete-account?*',
    '/health?*',
    '/x*',
  );
  const piece = fc.oneof(
    oddText.map((text) => encodeURIComponent(text.toWellFormed())),
    fc.constantFrom('%', '%ed%a0%80', '%ff', 'x'.repeat(3000)),
    fc.uuid(),
  );
  await fc.assert(
    fc.asyncProperty(path, piece, async (pattern, text) => {
      const answer = await exchange(server, pattern.replaceAll('*', text));
      if (answer.body) expectAnswerOrRefusal(answer);
      else expect([200, 404]).toContain(answer.status);
    }),
    runs(150),
  );
});
