import {
  endpoints,
  toRequest,
  type Answer,
  type Args,
  type Endpoint,
  type Endpoints,
  type RefusalBody,
} from '@partiu/contract';

type Call<E extends Endpoint> = (
  ...args: E extends { upload: true }
    ? [file: Uint8Array]
    : object extends Args<E>
      ? [args?: Args<E>]
      : [args: Args<E>]
) => Promise<Answer<E>>;

export type Client = { [Name in keyof Endpoints]: Call<Endpoints[Name]> } & {
  /** The same caller, at another server process or with more headers. */
  via(changes: { url?: string; headers?: Record<string, string> }): Client;
};

async function send(
  base: string,
  headers: Record<string, string>,
  endpoint: Endpoint,
  args?: object,
) {
  const { method, url, params = {}, data } = toRequest(endpoint, endpoint.upload ? {} : args);
  const query = Object.entries(params).flatMap(([name, value]) =>
    value == null ? [] : [[name, String(value)] as [string, string]],
  );
  let body: FormData | Blob | undefined =
    data && new Blob([JSON.stringify(data)], { type: 'application/json' });
  if (args instanceof Uint8Array) {
    body = new FormData();
    body.set('file', new Blob([new Uint8Array(args)]), 'photo');
  }
  const response = await fetch(`${base}${url}?${new URLSearchParams(query)}`, {
    method,
    headers,
    body,
  });
  const answer: unknown = response.status === 204 ? undefined : await response.json();
  if (response.ok) return answer;
  const refusal = answer as RefusalBody;
  throw Object.assign(new Error(), refusal, {
    status: response.status,
    message: `${method} ${url}: ${refusal.code}: ${refusal.message}`,
  });
}

/** One method per endpoint. A refusal rejects with its `status` and `code`. */
export function createClient(url: string, headers: Record<string, string> = {}): Client {
  const calls = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (args?: object) => send(url, headers, endpoint, args),
  ]);
  const via: Client['via'] = (changes) =>
    createClient(changes.url ?? url, { ...headers, ...changes.headers });
  return { ...Object.fromEntries(calls), via };
}
