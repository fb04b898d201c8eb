import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { serverPath } from '../../../serverPath';

export const positionColumns = { lat: z.coerce.number(), lng: z.coerce.number() };

/** The rows of a table in `server/data`. */
export function readDataFile<Shape extends z.ZodRawShape>(name: string, columns: Shape) {
  const path = serverPath('data', name);
  const options = { header: true, delimiter: ',', comments: '#', skipEmptyLines: true };
  return z.array(z.object(columns)).parse(Papa.parse(readFileSync(path, 'utf8'), options).data);
}

/** Puts loading off until first use, which keeps it out of the server's start. */
export function lazy<T>(load: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= load());
}
