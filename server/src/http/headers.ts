import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** For what is served under an address that never gets other content. */
export const CACHE_FOR_EVER = { 'cache-control': 'public, max-age=31536000, immutable' };

/** What every answer carries. JSON needs no more, and the rest of helmet's would be a fifth of a page. */
export function addCommonHeaders(http: FastifyInstance, clock: () => Date): void {
  http.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      'x-request-id': request.id,
      // The app corrects a phone's clock by it, so it comes from the clock that the rules use.
      date: clock().toUTCString(),
      'x-content-type-options': 'nosniff',
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
    });
    done();
  });
}

/** For pages and pictures, which a browser shows. */
export function addBrowserHeaders(http: FastifyInstance): void {
  // Fastify's plugin for helmet would work out the same headers anew for every request.
  const addHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  http.addHook('onRequest', (request, reply, done) =>
    addHeaders(request.raw, reply.raw, () => done()),
  );
}
