import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/**
 * Checks an answer and strips what its schema does not name. Zod compiles parsing but not encoding,
 * which is several times slower, so `Date`s are left for JSON to turn into text.
 */
export function checkAnswer(schema: z.ZodType, answer: unknown): unknown {
  let compiled = compiledSchemas.get(schema);
  if (!compiled) compiledSchemas.set(schema, (compiled = z.compile(z.output(schema))));
  return compiled.parse(answer);
}

export const serializerCompiler: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (answer) =>
    JSON.stringify(checkAnswer(schema, answer));
