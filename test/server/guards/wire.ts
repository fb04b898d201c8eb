import { endpoints, refusals, toRequest } from '@partiu/contract';
import { expect, vi } from 'vitest';

export const bearer = ({ token }) => (token ? { authorization: `Bearer ${token}` } : {});

/** One exchange, with the answer as it came over the wire. */
export async function exchange(server, path: string, init?: RequestInit) {
  const response = await fetch(server.url + path, init);
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    text,
    body: isJson ? JSON.parse(text) : undefined,
  };
}

export const json = (text: BlobPart) => new Blob([text], { type: 'application/json' });

export function multipart(file: BlobPart) {
  const form = new FormData();
  form.set('file', new Blob([file]), 'photo');
  return form;
}

/** Calls an endpoint with any arguments at all, or with a `body` in place of its own. */
export function call(server, caller, name: string, args, { body = undefined, headers = {} } = {}) {
  const endpoint = endpoints[name];
  const { method, url, params = {}, data } = toRequest(endpoint, endpoint.upload ? {} : args);
  const query = Object.entries(params).flatMap(([key, value]) =>
    [value ?? []]
      .flat()
      .map((one) => [key, typeof one === 'object' ? JSON.stringify(one) : String(one)]),
  );
  return exchange(server, `${url}?${new URLSearchParams(query)}`, {
    method,
    headers: { ...bearer(caller), ...headers },
    body: body ?? (endpoint.upload ? multipart(args) : data && json(JSON.stringify(data))),
  });
}

export const verdict = ({ status, body }) => (status < 300 ? 'ok' : body.code);

const ANY_ROUTE = [
  'INVALID_INPUT',
  'UNAUTHENTICATED',
  'FORBIDDEN',
  'NOT_FOUND',
  'TOO_LARGE',
  'RATE_LIMITED',
];

/** A 4xx with a sentence, and with a code that the contract gives this endpoint at that status. */
export function expectRefusal({ status, body, text }, { errors = [] } = {}, about = '') {
  expect([...ANY_ROUTE, ...errors], `${about} ${status} ${text.slice(0, 200)}`).toContain(
    body?.code,
  );
  expect(status).toBe(refusals[body.code][0]);
  expect(body.message).toMatch(/\w/);
}

export const mailedCode = (server, email: string) =>
  vi.waitFor(
    () =>
      server
        .mailTo(email)
        .at(-1)
        .text.match(/\b\d{6}\b/)[0],
    { interval: 5, timeout: 20_000 },
  );

export function expectAnswerOrRefusal(answer, name?) {
  if (answer.status >= 300) expectRefusal(answer, endpoints[name], name);
}
