import { endpoints, type Endpoint, type EndpointName } from '@partiu/contract';
import type { FastifyInstance } from 'fastify';
import type { Caller, Services } from '../context';
import { modules } from '../modules';
import { Refusal } from '../refusal';
import { createGate } from './gate';
import { ignoreTypeOfEmptyBody, inputPreparer } from './input';
import { routeSchema, successStatus } from './openApi';
import { createLoadLimit } from './overload';
import { runEndpoint } from './runEndpoint';
import { withUpload } from './upload';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

/** Turns each endpoint of the contract, with its handler, into a route. */
export function serveEndpoints(http: FastifyInstance, services: Services): void {
  const admit = createGate(services);
  const takeRequest = createLoadLimit(1000);
  const takeUpload = createLoadLimit(16);
  const takeOwnUpload = createLoadLimit(8);
  http.decorateRequest('caller', undefined);

  for (const [key, handler] of modules.flatMap((module) => Object.entries(module.handlers))) {
    const name = key as EndpointName;
    const endpoint: Endpoint = endpoints[name];
    const prepareInput = inputPreparer(endpoint);

    http.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: routeSchema(name, endpoint),
      async onRequest(request, reply) {
        takeRequest(reply);
        request.caller = await admit(name, request, reply);
        if (endpoint.upload) {
          takeOwnUpload(reply, request.caller?.id);
          takeUpload(reply);
        }
        ignoreTypeOfEmptyBody(request);
      },
      preValidation: async (request) => prepareInput(request),
      async handler(request, reply) {
        const input = endpoint.input && (endpoint.method === 'GET' ? request.query : request.body);
        const run = (upload?: { filePath: string }) =>
          runEndpoint(services, {
            endpoint,
            handler,
            args: Object.assign({}, input, upload, request.params),
            user: request.caller,
            idempotencyKey: request.headers['idempotency-key']?.toString(),
          });
        const result = await (endpoint.upload ? withUpload(request, run) : run());
        if (result instanceof Refusal) throw result;
        reply.code(successStatus(endpoint)).header('cache-control', 'no-store');
        return reply.send(result);
      },
    });
  }
}
