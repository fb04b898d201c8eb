import { hash, randomBytes } from 'node:crypto';
import type { Language } from '@partiu/contract';
import { sql } from 'kysely';
import type { Context, UserContext } from '../../context';
import { compileOnce } from '../../db/compileOnce';
import type { Db } from '../../db/database';
import { readProfile } from './profile';

const hashToken = (token: string) => hash('sha256', token, 'base64');

const sessionWithHash = compileOnce((db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.suspendedAt', 'sessions.tokenHash'])
    .where('tokenHash', '=', tokenHash),
);

export const findSession = async (db: Db, token: string) =>
  (await db.executeQuery(sessionWithHash(db, hashToken(token)))).rows[0];

interface Person {
  email: string;
  displayName?: string;
  language?: Language;
  acceptTerms?: true;
}

/** Signs in someone who has proved their address, and creates their account the first time. */
export async function openSession(
  ctx: Context,
  { email, displayName, language, acceptTerms }: Person,
) {
  const { db, now } = ctx;
  const { id } = await db
    .insertInto('users')
    .values({
      authSubject: email,
      displayName,
      language,
      termsAcceptedAt: acceptTerms && now,
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict.column('authSubject').doUpdateSet({
        language,
        displayName: sql`coalesce(nullif(users.display_name, ''), excluded.display_name)`,
        termsAcceptedAt: sql`coalesce(users.terms_accepted_at, excluded.terms_accepted_at)`,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();

  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: id, createdAt: now })
    .execute();
  return { token, user: await readProfile(ctx, id) };
}

export async function signOut({ db, user }: UserContext): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', user.tokenHash).execute();
}

export async function signOutEverywhere({ db, user }: UserContext): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
}
