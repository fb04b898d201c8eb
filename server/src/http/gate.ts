import { endpoints, type Endpoint, type EndpointName } from '@partiu/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Caller, Services } from '../context';
import { findSession } from '../modules/accounts/sessions';
import { refuse } from '../refusal';
import { createRateLimiter } from './rateLimiter';
import { accountRate, addressRate, endpointRates } from './rates';

/** One IPv6 subscriber holds a whole /64, so that is what counts as an address. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export const isOpenToSuspended = ({ access, whileSuspended }: Endpoint) =>
  access === 'anyone' || whileSuspended;

/** Finds out who calls, and turns away those who may not, before any body is read. */
export function createGate(services: Services) {
  const countCall = createRateLimiter(services);

  return async function admit(
    name: EndpointName,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<Caller | undefined> {
    const endpoint: Endpoint = endpoints[name];
    const { authorization } = request.headers;
    const session = authorization
      ? await findSession(services.db, authorization.replace(/^Bearer /i, ''))
      : undefined;

    const who = session?.id ?? networkOf(request.ip);
    const ownRate = endpointRates[name];
    const waitSeconds =
      (await countCall(who, session ? accountRate : addressRate)) ||
      (ownRate && (await countCall(`${name} ${who}`, ownRate)));
    if (waitSeconds) {
      reply.header('retry-after', waitSeconds);
      refuse('RATE_LIMITED');
    }

    // A dead token is refused on public routes too, so that the app learns of it at once.
    if (!session && (authorization || endpoint.access !== 'anyone')) refuse('UNAUTHENTICATED');
    if (session?.suspendedAt && !isOpenToSuspended(endpoint)) refuse('ACCOUNT_SUSPENDED');
    return session;
  };
}
