import { limits, type Endpoint } from '@partiu/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { refuse } from '../refusal';

/** Many clients name a content type even when they send no body. */
export function ignoreTypeOfEmptyBody({ raw: { headers } }: FastifyRequest): void {
  if (!Number(headers['content-length']) && !headers['transfer-encoding'])
    delete headers['content-type'];
}

const isNestedPast = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => isNestedPast(depth - 1, inner)));

function fromQueryText(text: unknown, type: unknown): unknown {
  if (typeof text !== 'string') return text;
  if (text.trim() === '') return undefined;
  if (type === 'number' || type === 'integer') return Number(text);
  return type === 'boolean' ? (queryFlag.safeParse(text).data ?? text) : text;
}
const queryFlag = z.stringbool();

type Preparer = (request: FastifyRequest) => void;

function bodyPreparer({ method, input, upload }: Endpoint): Preparer {
  // Many clients write null for what they leave out. In an edit, though, null means "clear it".
  const isEdit = method === 'PATCH' && input?.safeParse({}).success;
  const neverNull = Object.entries(isEdit ? {} : (input?.shape ?? {}))
    .filter(([, schema]) => !z.safeParse(schema, null).success)
    .map(([name]) => name);

  return (request) => {
    if (request.isMultipart() && !upload) refuse('INVALID_INPUT', 'Send the body as JSON.');
    const body = (request.body ??= {}) as Record<string, unknown>;
    if (isNestedPast(limits.bodyDepth, body)) refuse('TOO_LARGE', 'The body is nested too deeply.');
    for (const name of neverNull) if (body[name] === null) delete body[name];
  };
}

function queryPreparer({ input }: Endpoint): Preparer {
  const properties = Object.entries(
    (input && z.toJSONSchema(input, { io: 'input' }).properties) ?? {},
  );
  return (request) => {
    const query = request.query as Record<string, unknown>;
    for (const [name, schema] of properties) {
      query[name] = fromQueryText(query[name], typeof schema === 'object' && schema.type);
    }
  };
}

/** Brings a request to the form that the endpoint's schema describes: a typed query, or a body. */
export const inputPreparer = (endpoint: Endpoint) =>
  endpoint.method === 'GET' ? queryPreparer(endpoint) : bodyPreparer(endpoint);
