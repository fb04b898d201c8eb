import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Found through the package's own name, so that it is the same from src/ and from the built dist/.
const root = dirname(createRequire(import.meta.url).resolve('@partiu/server/package.json'));

export const serverPath = (...parts: string[]) => join(root, ...parts);

export const readTemplate = (name: string) =>
  readFileSync(serverPath('templates', `${name}.mustache`), 'utf8');
