import type { accountEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { forgetStale } from './forgetStale';
import { readProfile, updateMe } from './profile';
import { openSession, signOut, signOutEverywhere } from './sessions';
import { requestSignInCode, signInMail, spendSignInCode } from './signInCodes';

export const accounts = defineModule<typeof accountEndpoints>(
  {
    requestSignInCode,
    signIn: async (ctx, { code, ...person }) =>
      (await spendSignInCode(ctx, person.email, code)) ?? openSession(ctx, person),
    signOut,
    signOutEverywhere,
    getMe: (ctx) => readProfile(ctx, ctx.user.id),
    updateMe,
  },
  { mails: [signInMail], sweeps: forgetStale },
);
