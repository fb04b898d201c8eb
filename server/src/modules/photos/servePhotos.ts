import { field, photoPath, photoSizes } from '@partiu/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Services } from '../../context';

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
        return reply
          .type('image/webp')
          .header('cache-control', 'public, max-age=31536000, immutable')
          .send(photo[size]);
      },
    );
  }
}
