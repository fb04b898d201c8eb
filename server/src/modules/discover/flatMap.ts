import { EARTH_RADIUS_KM, type Position } from '@partiu/contract';
import { sql } from 'kysely';

// Listings are indexed on a Mercator map, which stretches a neighbourhood alike in all directions,
// by 1 / cos(latitude). An arc is a true distance; both it and lengths on the map are in degrees.

const RADIANS = Math.PI / 180;
/** About a metre, for rounding and for the tolerance with which PostgreSQL compares points. */
const SLACK = 1e-5;
const WHOLE_MAP = 360;

/** PostgreSQL raises an error for a number too small to square, where JavaScript gives zero. */
export const rounded = (value: number) => Math.round(value * 1e12) / 1e12;

export interface Circle extends Position {
  /** In km. */
  radius: number;
}

/** A chord is the straight line between two positions on a unit sphere. */
export const chordOf = (km: number) => 2 * Math.sin(km / EARTH_RADIUS_KM / 2);
const arcOf = (chord: number) => (2 * Math.asin(Math.min(chord / 2, 1))) / RADIANS;
const onGlobe = (lat: number) => Math.max(-90, Math.min(lat, 90));
const stretchAt = (lat: number) => 1 / Math.cos(onGlobe(lat) * RADIANS);

/** A `point` to compare with a listing's `spot`. */
export const spotOf = ({ lat, lng }: Position) =>
  sql`point(${rounded(lng)}, ${rounded(Math.asinh(Math.tan(onGlobe(lat) * RADIANS)) / RADIANS)})`;

function longestOnMap({ lat, lng }: Position, arc: number) {
  const length = arc * stretchAt(Math.abs(lat) + arc);
  const overPoleOrDateLine = Math.abs(lng) + length > 180;
  return overPoleOrDateLine ? WHOLE_MAP : length;
}

const shortestOnMap = ({ lat }: Position, arc: number) =>
  arc * stretchAt(Math.max(Math.abs(lat) - arc, 0));

/** A `box` that holds the spot of every position within a chord of the origin. */
export function boxAround(origin: Position, chord: number) {
  const north = arcOf(chord) + SLACK;
  const east = longestOnMap(origin, north);
  const corner = (side: 1 | -1) =>
    spotOf({ lat: origin.lat + side * north, lng: origin.lng + side * east });
  return sql`box(${corner(-1)}, ${corner(1)})`;
}

/** Whether the map puts every position within the `near` chord before any at the `far` one. */
export const mapKeepsOrder = (origin: Position, near: number, far: number) =>
  longestOnMap(origin, arcOf(near) + SLACK) < shortestOnMap(origin, arcOf(far));
