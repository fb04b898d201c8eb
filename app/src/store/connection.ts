import { createSlice } from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    serverLost(state) {
      state.online = false;
    },
    serverReached(state) {
      state.online = true;
    },
  },
});

export const { serverLost, serverReached } = connection.actions;
