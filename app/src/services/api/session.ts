import { endpoints, type User } from '@partiu/contract';
import type { Dispatch } from '@reduxjs/toolkit';
import { api, read, write } from '.';
import { selectToken, userReceived, type WithSession } from '../../store/session';

interface Lifecycle {
  dispatch: Dispatch;
  getState(): unknown;
  queryFulfilled: Promise<{ data: User }>;
}

/** The session holds the account, so that every screen has it from the first frame. */
async function rememberUser(_: unknown, { dispatch, getState, queryFulfilled }: Lifecycle) {
  const token = selectToken(getState() as WithSession);
  const answer = await queryFulfilled.catch(() => null);
  if (answer) dispatch(userReceived({ token, user: answer.data }));
}

export const {
  useRequestSignInCodeMutation,
  useSignInMutation,
  useGetMeQuery,
  useUpdateMeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: write(build, endpoints.requestSignInCode),
    signIn: write(build, endpoints.signIn),
    getMe: { ...read(build, endpoints.getMe, { tags: ['me'] }), onQueryStarted: rememberUser },
    updateMe: {
      ...write(build, endpoints.updateMe, { refreshes: ['me'] }),
      onQueryStarted: rememberUser,
    },
  }),
});
