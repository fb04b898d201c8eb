import type { Endpoints } from '@partiu/contract';
import { transact } from '../../db/transaction';
import type { Handler } from '../../module';
import { lockAccount } from '../accounts/lockAccount';
import { nextUseCheck } from './forgetUnused';
import { photoUrl } from './photoUrl';
import { renderSizes } from './renderSizes';

export const uploadPhoto: Handler<Endpoints['uploadPhoto']> = async (ctx, { filePath }) => {
  const { user, now } = ctx;
  const sizes = await renderSizes(filePath);
  const { id } = await transact(ctx.db, async (db) => {
    // The account may have been deleted while the picture waited its turn.
    await lockAccount(db, user.id);
    return db
      .insertInto('photos')
      .values({ ...sizes, uploaderId: user.id, createdAt: now, checkUseAt: nextUseCheck(now) })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  return { url: photoUrl(ctx, id, 'full') };
};
