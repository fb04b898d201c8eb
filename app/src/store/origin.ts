import { distanceKm, NEARBY_KM, type Position, precision } from '@partiu/contract';
import { createAsyncThunk, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { locateDevice } from '../services/location';
import { signedOut } from './session';

/** A smaller move is jitter, and would only make every list load again. */
const REAL_MOVE_KM = 0.15;

const position = z.object({ lat: z.number(), lng: z.number() });
const typedCep = position.extend({ label: z.string(), precision });

export const storedOrigin = z.object({
  radius: z.number(),
  prefersDevice: z.boolean(),
  device: position.nullable(),
  /** What someone with no account typed, in place of a saved address. */
  typedCep: typedCep.nullable(),
});

type State = z.infer<typeof storedOrigin> & { following: boolean; deviceChecked: boolean };

const forgotten = { radius: NEARBY_KM, prefersDevice: false, device: null, typedCep: null };

function moveDevice(state: State, to: Position) {
  if (state.device && distanceKm(state.device, to) < REAL_MOVE_KM) return;
  state.device = { lat: Number(to.lat.toFixed(3)), lng: Number(to.lng.toFixed(3)) };
}

/** Renews the device's position, if the person has already allowed that. */
export const followDevice = createAsyncThunk('origin/followDevice', () => locateDevice(), {
  condition: (_, { getState }) => !(getState() as { origin: State }).origin.following,
});

export const origin = createSlice({
  name: 'origin',
  initialState: { ...forgotten, following: false, deviceChecked: false } as State,
  reducers: {
    radiusChosen(state, { payload }: PayloadAction<number>) {
      state.radius = payload;
    },
    deviceChosen(state, { payload }: PayloadAction<Position>) {
      state.prefersDevice = true;
      moveDevice(state, payload);
    },
    cepChosen: (state, { payload }: PayloadAction<z.infer<typeof typedCep>>) => ({
      ...state,
      prefersDevice: false,
      typedCep: payload,
    }),
    addressChosen: (state) => ({ ...state, prefersDevice: false, typedCep: null }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, (state) => ({
        ...state,
        ...forgotten,
        following: false,
        deviceChecked: true,
      }))
      .addCase(followDevice.pending, (state) => ({ ...state, following: true }))
      .addCase(followDevice.fulfilled, (state, { payload }) => {
        // It was asked for by someone who has signed out since.
        if (!state.following) return;
        state.following = false;
        state.deviceChecked = true;
        if (payload === 'denied') state.device = null;
        else if (payload !== 'unavailable') moveDevice(state, payload);
      }),
});

export const { radiusChosen, deviceChosen, cepChosen, addressChosen } = origin.actions;
