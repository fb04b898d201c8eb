import { File, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import type { DeviceServices } from '.';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';

export const phoneServices: DeviceServices = {
  secureStorage: { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  openSettings,
  // React Native's FormData streams a file from this description, where a browser's takes a Blob.
  toFilePart: async ({ uri, mimeType, fileName }) =>
    ({ uri, type: mimeType ?? 'image/jpeg', name: fileName ?? 'photo.jpg' }) as unknown as Blob,
  DateTimePicker: PhoneDateTimePicker,
};
