import { find } from 'geo-tz';

/**
 * The IANA zone of a position. It comes from exact borders, because dozens of towns stand on a
 * river that is also the line between two offsets.
 */
export function timeZoneAt({ lat, lng }: { lat: number; lng: number }): string {
  const [zone] = find(lat, lng);
  if (!zone) throw new Error(`No time zone at ${lat}, ${lng}`);
  return zone;
}
