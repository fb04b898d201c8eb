import { expect } from 'vitest';
import { anEmail } from '../../support/factories';
import { exchange, mailedCode } from './wire';

export const has = (record, fields: string) =>
  expect(Object.keys(record), JSON.stringify(record)).toEqual(
    expect.arrayContaining(fields.split(' ')),
  );

export async function first(list) {
  const page = await list;
  has(page, 'items nextCursor');
  return page.items[0];
}

/** A client that knows only routes and field names, and signs in by mail. */
export function outsideClient(server) {
  /** `api('POST /path', body)` gives the answer, or `'409 CODE'` for a refusal. */
  const client = (token?) => async (route, body?) => {
    const [method, path] = route.split(' ');
    const isForm = body instanceof FormData;
    const answer = await exchange(server, path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (answer.status < 300) return answer.body;
    expect(answer.body.message).toMatch(/\w/);
    return `${answer.status} ${answer.body.code}`;
  };
  const anyone = client();

  async function signIn() {
    const email = anEmail();
    await anyone('POST /auth/code', { email });
    const { token, user } = await anyone('POST /auth/session', {
      email,
      code: await mailedCode(server, email),
      displayName: 'Ana Souza',
    });
    return Object.assign(client(token), { user });
  }

  async function openBar(lat = -23.5) {
    const [manager, guest, other] = await Promise.all([signIn(), signIn(), signIn()]);
    const { id } = await manager('POST /venues', {
      name: 'Casa do Açaí',
      category: 'bar',
      street: 'Rua Augusta',
      city: 'São Paulo',
      state: 'SP',
      lat,
      lng: -46.6,
      slots: ['18:15', '20:00'],
      slotCapacity: 1,
      maxParty: 6,
    });
    await manager(`PATCH /venues/${id}`, { published: true });
    return { id, at: `/venues/${id}`, manager, guest, other };
  }

  return { anyone, signIn, openBar };
}
