import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Checks an answer and strips what its schema does not name. Zod compiles parsing but not encoding,
 * which is several times slower, so `Date`s are left for JSON to turn into text.
 */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (answer) => JSON.stringify((compiled ??= z.compile(z.output(schema))).parse(answer));
};
