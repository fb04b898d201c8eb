import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { z } from 'zod';

/** Raise it when stored values change their meaning. A change of shape is noticed without it. */
const VERSION = 1;

/** Keeps the schema's fields of a slice in AsyncStorage. What no longer fits it is discarded. */
export const persisted = <State>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodObject,
) =>
  persistReducer(
    {
      key: slice.name,
      version: VERSION,
      storage: AsyncStorage,
      whitelist: Object.keys(schema.shape),
      // Giving up on a slow disk would overwrite what it holds with the defaults.
      timeout: 0,
      migrate: async (stored) =>
        stored?._persist?.version === VERSION && schema.partial().safeParse(stored).success
          ? stored
          : undefined,
    },
    slice.reducer,
  );
