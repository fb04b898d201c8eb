import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';
import { serverPath } from '../../serverPath';

const inter = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

const assets = [
  ['/delete-account.js', 'text/javascript', serverPath('public', 'delete-account.js')],
  ['/icon.png', 'image/png', serverPath('public', 'icon.png')],
  ['/inter.woff2', 'font/woff2', inter],
] as const;

/** All from our own address, so that opening a page or a mail tells no third party. */
export function serveAssets(http: FastifyInstance): void {
  for (const [path, type, file] of assets) {
    const content = readFileSync(file);
    http.get(path, { schema: { hide: true } }, (_, reply) =>
      reply.type(type).header('cache-control', 'public, max-age=3600').send(content),
    );
  }
}
