import { find, setCache } from 'geo-tz';
import { LRUCache } from 'lru-cache';

// By default it keeps every border that it has read: 45 MB for Brazil's towns alone.
setCache({ store: new LRUCache<string, object>({ max: 20 }) });

/**
 * The IANA zone of a position. It comes from exact borders, because dozens of towns stand on a
 * river that is also the line between two offsets.
 */
export function timeZoneAt({ lat, lng }: { lat: number; lng: number }): string {
  const [zone] = find(lat, lng);
  if (!zone) throw new Error(`No time zone at ${lat}, ${lng}`);
  return zone;
}
