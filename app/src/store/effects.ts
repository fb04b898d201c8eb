import { createListenerMiddleware, type Dispatch, type WithSlice } from '@reduxjs/toolkit';
import { api, refreshEverything } from '../services/api/client';
import type { DeviceServices } from '../services/device';
import { setBearerToken } from '../services/http';
import type { connection } from './connection';
import { signedIn, signedOut, tokenRestored, type WithSession } from './session';

const TOKEN_KEY = 'partiu.token';

type SecureStorage = DeviceServices['secureStorage'];

export function createEffects(secureStorage: SecureStorage) {
  const { middleware, startListening } = createListenerMiddleware<WithSlice<typeof connection>>();

  startListening({
    actionCreator: signedIn,
    async effect({ payload: { token } }, { dispatch }) {
      setBearerToken(token);
      // What was read while signed out is public, so it may stay up until the new answers come.
      dispatch(refreshEverything());
      await secureStorage.set(TOKEN_KEY, token);
    },
  });

  startListening({
    actionCreator: signedOut,
    async effect(_, { dispatch }) {
      setBearerToken(null);
      dispatch(api.util.resetApiState());
      await secureStorage.remove(TOKEN_KEY);
    },
  });

  startListening({
    predicate: (_, now, before) => now.connection.online && !before.connection.online,
    effect: (_, { dispatch }) => void dispatch(refreshEverything()),
  });

  return middleware;
}

export async function restoreSession(
  store: { dispatch: Dispatch; getState(): WithSession },
  secureStorage: SecureStorage,
) {
  // Android cannot decrypt a value that came back from another phone's backup.
  const token = await secureStorage.get(TOKEN_KEY).catch(() => null);
  setBearerToken(token);
  if (token) store.dispatch(tokenRestored(token));
  else if (store.getState().session.user) store.dispatch(signedOut({ expired: true }));
}
