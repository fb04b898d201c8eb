import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import type { DeviceServices } from '@partiu/app/src/services/device';
import { prepareZXingModule } from 'barcode-detector';
import scannerWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { installStandInCamera } from './standInCamera';

// Both libraries would otherwise fetch their WebAssembly from a CDN.
setWasmUrl(lottieWasm);
prepareZXingModule({ overrides: { locateFile: () => scannerWasm } });

// Only `npm run dev` serves the doors' codes, and a browser has a camera only on localhost or HTTPS.
const doorsPort = process.env.EXPO_PUBLIC_DOORS_PORT;
if (doorsPort && isSecureContext) installStandInCamera(`http://127.0.0.1:${doorsPort}`);

export const device: DeviceServices = {
  secureStorage: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  openSettings: async () => alert("Allow it in the site's settings, beside the address bar."),
  toFilePart: async ({ uri }) => (await fetch(uri)).blob(),
  DateTimePicker: BrowserDateTimePicker,
};
