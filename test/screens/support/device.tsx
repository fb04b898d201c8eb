import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { TextInput } from 'react-native';

/** Typing a date or a time into it picks that value. */
const DateTimePicker = ({ title, onPick, onClose }) => (
  <TextInput
    testID="picker"
    aria-label={title}
    onChangeText={(value) => {
      onClose();
      onPick(value);
    }}
  />
);

export function createPush() {
  const handlers = {};
  const listenFor = (event) => (handler) => {
    handlers[event] = handler;
    return () => delete handlers[event];
  };
  return {
    register: jest.fn(() => jest.fn()),
    onMessage: listenFor('message'),
    onOpen: listenFor('open'),
    deliver: (message) => act(async () => handlers.message(message)),
    tap: (message) => act(async () => handlers.open(message)),
  };
}

export function createDevice(signedInAs?) {
  const secrets = new Map(signedInAs && [['partiu.token', signedInAs.token]]);
  const device = {
    secureStorage: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    shareFile: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    toFilePart: async ({ uri }) => (await fetch(uri)).blob(),
    DateTimePicker,
  };
  return { device, secrets };
}

export const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
