import { field, photoPath, photoSizes } from '@partiu/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Services } from '../../context';
import { CACHE_FOR_EVER } from '../../http/headers';

export function servePhotos(http: FastifyInstance, { db }: Services): void {
  for (const size of photoSizes) {
    http.get<{ Params: { id: string } }>(
      photoPath(':id', size),
      { schema: { summary: `A photo in its ${size} size`, params: z.object({ id: field.id }) } },
      async ({ params }, reply) => {
        const photo = await db
          .selectFrom('photos')
          .select(size)
          .where('id', '=', params.id)
          .executeTakeFirstOrThrow();
        return reply.type('image/webp').headers(CACHE_FOR_EVER).send(photo[size]);
      },
    );
  }
}
