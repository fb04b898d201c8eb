import { photoIdOf } from '@partiu/contract';
import { sql } from 'kysely';
import type { UserContext } from '../../context';
import { refuse } from '../../refusal';

/** The ids behind photo URLs, all of which the caller must have uploaded. */
export async function ownPhotoIds({ db, user }: UserContext, urls: string[]): Promise<string[]> {
  const ids = [...new Set(urls.flatMap((url) => photoIdOf(url) ?? []))];
  const owned = await db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', sql<string>`any(${ids})`)
    .where('uploaderId', '=', user.id)
    .forKeyShare()
    .execute();
  return owned.length === ids.length
    ? ids
    : refuse('INVALID_INPUT', 'Use photos that you uploaded.');
}

/** The same for an optional field: null clears the photo, and undefined leaves it alone. */
export const ownPhotoId = async (ctx: UserContext, url: string | null | undefined) =>
  url && (await ownPhotoIds(ctx, [url]))[0];
