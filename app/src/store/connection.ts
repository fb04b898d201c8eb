import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A smaller difference may be only the time that an answer took to come. */
const CLOCK_TOLERANCE_MS = 60_000;

export const connection = createSlice({
  name: 'connection',
  initialState: {
    online: true,
    /** What to add to the phone's clock to get the server's. */
    clockOffsetMs: 0,
  },
  reducers: {
    serverLost(state) {
      state.online = false;
    },
    serverReached(state) {
      state.online = true;
    },
    clocksCompared(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS)
        state.clockOffsetMs = offsetMs;
    },
  },
});

export const { serverLost, serverReached, clocksCompared } = connection.actions;
