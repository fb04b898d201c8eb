import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { api } from '../services/api';
import type { DeviceServices } from '../services/device';
import { connection } from './connection';
import { createEffects, restoreSession } from './effects';
import { offlineCache, storedOfflineCache } from './offlineCache';
import { origin, storedOrigin } from './origin';
import { persisted } from './persisted';
import { preferences, storedPreferences } from './preferences';
import type { StoreServices } from './services';
import { session, storedSession } from './session';

const reducer = combineReducers({
  api: api.reducer,
  connection: connection.reducer,
  session: persisted(session, storedSession),
  preferences: persisted(preferences, storedPreferences),
  origin: persisted(origin, storedOrigin),
  offlineCache: persisted(offlineCache, storedOfflineCache),
});

/** Resolves once the store holds all that the phone remembers. It asks nothing of the network. */
export async function openStore(device: DeviceServices) {
  const services: StoreServices = { device, unansweredWrites: new Map() };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // Both checks walk every cached list at every action, which stalls a development build.
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createEffects(device.secureStorage))
        .concat(api.middleware),
  });

  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  await restoreSession(store, device.secureStorage);
  return store;
}

export type AppStore = Awaited<ReturnType<typeof openStore>>;
