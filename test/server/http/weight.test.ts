import { expect, test } from 'vitest';
import { manyVenues } from '../../support/discover';
import { useServer } from '../../support/useServer';

const server = useServer();

test('a page of 20 venues travels compressed, in under 5 KB', async () => {
  const here = { lat: -23.56, lng: -46.65 };
  await manyVenues(server, Array(20).fill(here));

  const answer = await fetch(`${server.url}/venues?lat=${here.lat}&lng=${here.lng}`);

  expect(answer.headers.get('content-encoding')).toBe('gzip');
  expect(parseInt(answer.headers.get('content-length'))).toBeLessThan(5000);
  expect((await answer.json()).items).toHaveLength(20);
});
