import { timingSafeEqual } from 'node:crypto';
import { DAY_MS, limits, MINUTE_MS, type Language } from '@partiu/contract';
import type { Context } from '../../context';
import type { Row } from '../../db/database';
import { lockName } from '../../db/transaction';
import { defineMail } from '../../mail/mailKind';
import { Refusal, refuse } from '../../refusal';
import { derive } from '../../secrets';

const VALID_FOR_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_VALIDITY = 5;
/** Over all of an address's codes, so that asking for new ones buys few more guesses. */
const TRIES_PER_MEMORY = 20;
export const CODE_MEMORY_MS = DAY_MS;

type SignInCode = Row<'signInCodes'>;

const isFresh = ({ now }: Context, { createdAt }: SignInCode) =>
  now.getTime() - createdAt.getTime() < VALID_FOR_MINUTES * MINUTE_MS;

const digitsOf = ({ settings }: Context, { nonce }: SignInCode) =>
  String(
    derive(settings, 'sign-in code', nonce).readUIntBE(0, 6) % 10 ** limits.signInCodeLength,
  ).padStart(limits.signInCodeLength, '0');

/** An address's recent codes, newest first, locked against parallel guessing. */
async function recentCodes({ db, now }: Context, email: string): Promise<SignInCode[]> {
  await lockName(db, `sign in ${email}`);
  const codes = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', new Date(now.getTime() - CODE_MEMORY_MS))
    .orderBy('id', 'desc')
    .execute();
  if (codes.reduce((sum, code) => sum + code.wrongTries, 0) >= TRIES_PER_MEMORY)
    refuse('RATE_LIMITED');
  return codes;
}

const wording = {
  'pt-BR': {
    title: 'Seu código do Partiu',
    body: `Digite este código para continuar. Ele vale por ${VALID_FOR_MINUTES} minutos.`,
    footnote: 'Não foi você que pediu? É só ignorar. Nunca passe o código para ninguém.',
  },
  en: {
    title: 'Your Partiu code',
    body: `Enter this code to continue. It is good for ${VALID_FOR_MINUTES} minutes.`,
    footnote: "Didn't ask for it? You can ignore this message. Never give the code to anyone.",
  },
};

export const signInMail = defineMail(
  'sign_in_mail',
  async (ctx, { id }: { id: string }) => {
    const code = await ctx.db
      .selectFrom('signInCodes')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!code || !isFresh(ctx, code)) return undefined;
    return {
      to: code.email,
      language: code.language,
      code: digitsOf(ctx, code),
      ...wording[code.language],
    };
  },
  { urgent: true },
);

export async function requestSignInCode(
  ctx: Context,
  { email, language }: { email: string; language?: Language },
) {
  const codes = await recentCodes(ctx, email);
  if (codes.filter((code) => isFresh(ctx, code)).length >= CODES_PER_VALIDITY)
    refuse('RATE_LIMITED');
  const code = await ctx.db
    .insertInto('signInCodes')
    .values((eb) => ({
      email,
      language:
        language ??
        eb.fn.coalesce(
          eb.selectFrom('users').select('users.language').where('authSubject', '=', email),
          eb.val<Language>('pt-BR'),
        ),
      createdAt: ctx.now,
    }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await signInMail.queue(ctx, [code]);
  return { validForMinutes: VALID_FOR_MINUTES };
}

/** Uses up the address's newest code. The refusal is returned, so that the wrong try is still counted. */
export async function spendSignInCode(
  ctx: Context,
  email: string,
  digits: string,
): Promise<Refusal | undefined> {
  const [code] = await recentCodes(ctx, email);
  if (!code || !isFresh(ctx, code) || code.wrongTries >= TRIES_PER_CODE)
    return new Refusal('WRONG_SIGN_IN_CODE');
  if (!timingSafeEqual(Buffer.from(digits), Buffer.from(digitsOf(ctx, code)))) {
    await ctx.db
      .updateTable('signInCodes')
      .set({ wrongTries: code.wrongTries + 1 })
      .where('id', '=', code.id)
      .execute();
    return new Refusal('WRONG_SIGN_IN_CODE');
  }
  await ctx.db.deleteFrom('signInCodes').where('email', '=', email).execute();
  return undefined;
}
