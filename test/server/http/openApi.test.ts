import { endpoints } from '@partiu/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../support/useServer';

const server = useServer();

test('every endpoint of the contract is served and documented', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const served = Object.values(endpoints).map(
    ({ method, path }) =>
      paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.operationId,
  );
  expect(served).toEqual(Object.keys(endpoints));
  expect(
    paths['/reservations'].post.requestBody.content['application/json'].schema.required,
  ).toContain('partySize');
  expect(paths['/photos'].post.requestBody.content['multipart/form-data'].schema.required).toEqual([
    'file',
  ]);
});
