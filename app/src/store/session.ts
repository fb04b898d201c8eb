import { endpoints, type Answer, type User } from '@partiu/contract';
import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

interface Session {
  token: string | null;
  user: User | null;
  /** The server ended the last session, not the person. */
  expired: boolean;
}

/** The token is left out: it goes to secure storage. */
export const storedSession = z.object({ user: endpoints.getMe.output.nullable() });

export const session = createSlice({
  name: 'session',
  initialState: { token: null, user: null, expired: false } as Session,
  reducers: {
    tokenRestored(state, { payload }: PayloadAction<string>) {
      state.token = payload;
    },
    signedIn: (_, { payload }: PayloadAction<Answer<typeof endpoints.signIn>>) => ({
      ...payload,
      expired: false,
    }),
    signedOut: (_, { payload }: PayloadAction<{ expired: boolean }>) => ({
      token: null,
      user: null,
      ...payload,
    }),
    userReceived(state, { payload }: PayloadAction<{ token: string | null; user: User }>) {
      if (payload.token === state.token) state.user = payload.user;
    },
  },
  selectors: { selectToken: (state) => state.token },
});

export type WithSession = WithSlice<typeof session>;
export const { tokenRestored, signedIn, signedOut, userReceived } = session.actions;
export const { selectToken } = session.selectors;
