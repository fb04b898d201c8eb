import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { signedOut } from './session';

export const storedPreferences = z.object({
  language: z.enum(['system', 'pt-BR', 'en']),
  appearance: z.enum(['system', 'light', 'dark']),
  mode: z.enum(['guest', 'venue']),
  managedVenueId: z.string().nullable(),
  /** Chose to browse without an account, so the app no longer opens on Welcome. */
  lookingAround: z.boolean(),
});

export type Preferences = z.infer<typeof storedPreferences>;

/** These belong to the person. Language and appearance belong to the phone. */
const personalDefaults = { mode: 'guest', managedVenueId: null, lookingAround: false } as const;

export const preferences = createSlice({
  name: 'preferences',
  initialState: { language: 'system', appearance: 'system', ...personalDefaults } as Preferences,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => ({ ...state, ...personalDefaults })),
});

export const { preferencesChanged } = preferences.actions;
