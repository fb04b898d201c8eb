import swagger from '@fastify/swagger';
import { field, pathParamNames, refusalBody, type Access, type Endpoint } from '@partiu/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Settings } from '../settings';

const callers: Record<Access, string> = {
  anyone: 'Anyone may call it.',
  signedIn: 'For any signed-in account.',
  holder: 'For whoever the record belongs to.',
  staff: "For the venue's owner and hosts.",
  owner: "For the venue's owner.",
};

export const successStatus = ({ output, creates }: Endpoint) =>
  creates ? 201 : output ? 200 : 204;

/** What Fastify validates by, serialises by, and publishes. */
export function routeSchema(name: string, endpoint: Endpoint): FastifySchema {
  const { method, summary, access, input, output, errors, upload } = endpoint;
  return {
    operationId: name,
    summary,
    description: callers[access] + (errors ? ` Its own refusals: ${errors.join(', ')}.` : ''),
    security: access === 'anyone' ? [{}, { session: [] }] : [{ session: [] }],
    params: z.object(
      Object.fromEntries(pathParamNames(endpoint).map((param) => [param, field.id])),
    ),
    ...(input && { [method === 'GET' ? 'querystring' : 'body']: input }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    response: { [successStatus(endpoint)]: output ?? z.undefined(), '4xx': refusalBody },
  };
}

const uploadBody = z.object({ file: z.file() });

export async function serveOpenApi(http: FastifyInstance, settings: Settings): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Partiu',
        version: '1',
        description:
          'Any signed-in write with a JSON body, or none, takes an Idempotency-Key header.',
      },
      servers: [{ url: settings.publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    // An upload is streamed rather than validated, so its body is only described.
    transform: (route) =>
      jsonSchemaTransform(
        route.schema?.consumes
          ? { ...route, schema: { ...route.schema, body: uploadBody } }
          : route,
      ),
  });
  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
}
