import { MINUTE_MS } from './calendar';

export const CROWD_FRESH_MINUTES = 180;

/** Whole minutes since the crowd was set, or nothing when that is too long ago to trust. */
export function crowdAgeMinutes(updatedAt: Date | string | null, now: Date): number | undefined {
  if (updatedAt === null) return undefined;
  const minutes = (now.getTime() - new Date(updatedAt).getTime()) / MINUTE_MS;
  return minutes > CROWD_FRESH_MINUTES ? undefined : Math.max(0, Math.floor(minutes));
}
