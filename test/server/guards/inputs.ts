import { endpoints } from '@partiu/contract';
import { z } from 'zod';

/** The JSON Schema of each field that an endpoint takes. */
export function fieldsOf(name: string) {
  const { input } = endpoints[name];
  return Object.entries(input ? z.toJSONSchema(input, { io: 'input' }).properties : {});
}

/** The schema of a field that may also be null, without that. */
export const bare = (schema) => {
  const { type, ...rest } = schema.anyOf?.[0] ?? schema;
  return { ...rest, type: [type].flat()[0] };
};

export const isPhotoUrl = (key: string) => /^(photos?|poster)$/.test(key);
