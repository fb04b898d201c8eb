import type { Position } from '@partiu/contract';
import * as Location from 'expo-location';

const PATIENCE_MS = 15_000;

export interface Fix extends Position {
  accuracyMetres: number;
}

async function takeFix(ask: boolean, precise: boolean): Promise<Fix | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const found = await Promise.race([
    Location.getCurrentPositionAsync({
      accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
      // Android's "turn on location" dialog leaves the app, and each return would open it again.
      mayShowUserSettingsDialog: ask,
    }),
    // Indoors, a phone can wait for satellites for ever.
    new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), PATIENCE_MS))),
  ]).finally(() => clearTimeout(timer));
  if (!found) return 'unavailable';
  const { latitude, longitude, accuracy } = found.coords;
  return { lat: latitude, lng: longitude, accuracyMetres: accuracy ?? 0 };
}

/** Where the phone is. Only `ask` lets it show the system's prompts. */
export async function locateDevice({ ask = false, precise = false } = {}): Promise<
  Fix | 'denied' | 'unavailable'
> {
  try {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    return granted ? await takeFix(ask, precise) : 'denied';
  } catch {
    return 'unavailable';
  }
}
