import type { Row } from '../../db/database';
import { refuse } from '../../refusal';
import { timeZoneAt } from '../postcodes/timeZone';

type Position = Pick<Row<'venues'>, 'lat' | 'lng'>;

/** The standard spelling of a zone that a manager chose. */
export function chosenZone(name: string): string {
  const unknown = () => refuse('INVALID_INPUT', 'timeZone: expected a zone such as America/Manaus');
  // Newer engines take a bare offset, which PostgreSQL would read with the opposite sign.
  if (!/^[a-z]/i.test(name)) unknown();
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return unknown();
  }
}

/** Correcting the door's position keeps a chosen zone. Moving across a zone's border does not. */
export function zoneAfterMove(venue: Position & { timeZone: string }, to: Position): string {
  if (to.lat === venue.lat && to.lng === venue.lng) return venue.timeZone;
  const there = timeZoneAt(to);
  return there === timeZoneAt(venue) ? venue.timeZone : there;
}
