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

/** Brings a request to the form that the endpoint's schema describes: a typed query, or a body. */
export function inputPreparer({ method, input }: Endpoint): (request: FastifyRequest) => void {
  if (method !== 'GET') {
    return (request) => {
      request.body ??= {};
      if (isNestedPast(limits.bodyDepth, request.body))
        refuse('TOO_LARGE', 'The body is nested too deeply.');
    };
  }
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

/** Uploads wait their turn on disk, not in memory. Gives a path that lasts until the answer is sent. */
export async function saveUpload(request: FastifyRequest): Promise<string> {
  const noFile = () => refuse('INVALID_INPUT', 'Send the picture as the multipart field "file".');
  try {
    const { files } = await request.saveRequestFiles();
    return files[0]?.filepath ?? noFile();
  } catch (error) {
    const { statusCode, syscall } = error as { statusCode?: number; syscall?: string };
    // A full disk is not the sender's fault.
    if (syscall) throw error;
    return statusCode === 413 ? refuse('TOO_LARGE') : noFile();
  }
}
