import { App } from '@partiu/app/App';
import type { DeviceServices } from '@partiu/app/src/services/device';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createPollingPush, type Tray } from './app/pollingPush';
import { defaultPorts } from './ports';

/** The computer that serves the app also runs the API, so a phone on its network finds both. */
function apiBesideExpo() {
  const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const port = process.env.EXPO_PUBLIC_API_PORT ?? defaultPorts.api;
  return `http://${new URL(`http://${host}`).hostname}:${port}`;
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? apiBesideExpo();

// Each side imports modules that fail on the other, so only one of them may be evaluated.
const { device, tray }: { device: DeviceServices; tray?: Tray } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? require('./app/browser') : require('./app/phone');
const push = createPollingPush(tray);

registerRootComponent(() => createElement(App, { apiUrl, device, push }));
