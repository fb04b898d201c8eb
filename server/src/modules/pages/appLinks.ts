import { field } from '@partiu/contract';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import { z } from 'zod';
import { contextOf, type Services } from '../../context';
import { CACHE_FOR_EVER } from '../../http/headers';
import { createLoadLimit } from '../../http/overload';
import { readTemplate } from '../../serverPath';
import { preview } from './previews';
import { languageOf, sendPage } from './sendPage';
import { pageWording } from './wording';

const template = readTemplate('openApp');

type WithId = { Params: { id: string } };

/** `/open/<path>` is the web's way to `partiu://<path>`, for shared links and the buttons in mail. */
export function serveAppLinks(http: FastifyInstance, services: Services): void {
  const { db, settings } = services;

  for (const kind of ['venues', 'events'] as const) {
    http.get<WithId>(`/open/${kind}/:id`, { schema: { hide: true } }, async (request, reply) => {
      const language = languageOf(request);
      const found = await preview(contextOf(services), kind, request.params.id, language);
      const { gone, goneHint } = pageWording[language];
      const view = found
        ? {
            ...found,
            summary: found.lines.join(' · '),
            image: found.photoId && `${settings.publicUrl}/previews/${found.photoId}.jpg`,
            appPath: `${kind}/${request.params.id}`,
          }
        : { title: gone, lines: [goneHint] };
      return sendPage(reply.code(found ? 200 : 404), settings, template, view);
    });
  }

  http.get('/open/*', { schema: { hide: true } }, (request, reply) => {
    const view = {
      title: pageWording[languageOf(request)].continueInApp,
      appPath: request.url.slice('/open/'.length),
    };
    return sendPage(reply, settings, template, view);
  });

  // Not every chat app draws a WebP in its preview card.
  const takeConversion = createLoadLimit(8);
  http.get<WithId>(
    '/previews/:id.jpg',
    { schema: { hide: true, params: z.object({ id: field.id }) } },
    async (request, reply) => {
      takeConversion(reply);
      const { card } = await db
        .selectFrom('photos')
        .select('card')
        .where('id', '=', request.params.id)
        .executeTakeFirstOrThrow();
      const jpeg = await sharp(card).jpeg().toBuffer();
      return reply.type('image/jpeg').headers(CACHE_FOR_EVER).send(jpeg);
    },
  );
}
