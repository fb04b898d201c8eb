import { createContext, use, type ComponentType } from 'react';

export interface PickedPhoto {
  uri: string;
  mimeType?: string;
  fileName?: string | null;
}

interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, as on a wall calendar or clock: no zone is involved. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onPick: (value: string) => void;
  /** Comes before a pick too. */
  onClose: () => void;
}

/** What the app needs from a phone and a browser cannot give. The entry point hands them in. */
export interface DeviceServices {
  secureStorage: {
    get(key: string): Promise<string | null>;
    set(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
  };
  shareFile(file: SharedFile): Promise<void>;
  openSettings(): Promise<void>;
  toFilePart(photo: PickedPhoto): Promise<Blob>;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice() {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice works only inside App.');
  return device;
}
