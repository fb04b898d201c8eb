import type { DeviceServices } from '../services/device';

/** What thunks and listeners get besides the state. */
export interface StoreServices {
  device: DeviceServices;
  /** The Idempotency-Key of each write that the server has not answered, by its input. */
  unansweredWrites: Map<string, string>;
}
