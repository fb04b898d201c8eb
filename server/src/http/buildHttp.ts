import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { limits } from '@partiu/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Services } from '../context';
import { modules } from '../modules';
import { refuse } from '../refusal';
import { refuseUnreadable, sendError } from './errors';
import { addBrowserHeaders, addCommonHeaders } from './headers';
import { serveHealth } from './health';
import { serveOpenApi } from './openApi';
import { serializerCompiler } from './serialise';
import { serveEndpoints } from './serveEndpoints';

/** The HTTP side, built but not yet listening. */
export async function buildHttp(
  services: Services,
  log: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: log,
    // Fastify's own lines hold the client's address and the query, which is where a person stands.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: services.settings.trustProxy,
    bodyLimit: limits.bodyBytes,
    requestTimeout: 120_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadable,
  });
  http.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendError).setNotFoundHandler(() => refuse('NOT_FOUND'));

  addCommonHeaders(http, services.clock);
  http.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    // While stopping, a connection kept alive after its last answer would hold the process.
    if (!http.server.listening) http.server.closeIdleConnections();
    done();
  });

  // Any origin may call: sessions are bearer tokens, which a browser never adds by itself.
  await http.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await http.register(compress, {
    encodings: ['gzip'],
    // The quickest level takes three quarters off a page, which then fits one of Node's pooled buffers.
    // A small window finds the repeats between neighbouring items, without 256 KB of memory for each answer.
    zlibOptions: { level: 1, chunkSize: 4000, windowBits: 12, memLevel: 6 },
    syncThreshold: 32 * 1024,
    globalDecompression: false,
  });
  await http.register(multipart, { limits: { fileSize: limits.photoBytes, files: 1, parts: 5 } });

  await serveOpenApi(http, services.settings);
  serveHealth(http, services.db);
  serveEndpoints(http, services);
  await http.register(async (web) => {
    addBrowserHeaders(web);
    for (const module of modules) module.routes?.(web, services);
  });
  return http;
}
