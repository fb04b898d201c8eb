import { EARTH_RADIUS_KM, field, type Position } from '@partiu/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Db, Row } from '../../db/database';

/** How many of the nearest listings are tried before a match counts as rare. */
const NEIGHBOURS = 4000;

/** A place in the order: the distance as `chordFrom` gives it, then the id. */
export const nearestKey = z.tuple([z.number().nonnegative(), field.id]);
type NearestKey = z.output<typeof nearestKey>;

interface Ranked {
  id: string;
  chord: number;
}
export type Found<Column extends keyof Row<'venues'>> = Ranked & Pick<Row<'venues'>, Column>;

export const keyOf = ({ chord, id }: Ranked): NearestKey => [chord, id];

export interface Search extends Position {
  radius: number;
  /** On `listings`. */
  conditions: RawBuilder<unknown>[];
  /** One of the conditions has an index, which finds a rare match sooner than reading the city. */
  indexed?: boolean;
  after?: NearestKey;
  count: number;
}

// PostgreSQL raises an error for a number too small to square, where JavaScript gives zero.
const rounded = (value: number) => Number(value.toFixed(12));

/**
 * A value that the planner cannot see. With nothing to tell one search from the next, it keeps one
 * plan for them all, where planning each would take longer than running it.
 */
export const opaque = (value: string | number) => sql`(select ${value})`;

/** The straight line to a listing on a unit sphere. It sorts like the true distance; no index serves it. */
export const chordFrom = ({ lat, lng }: Position) => sql`2 * sqrt(
  sin(radians(place[1] - ${rounded(lat)}) / 2) ^ 2
  + ${Math.cos((lat * Math.PI) / 180)} * cos(radians(place[1])) * sin(radians(place[0] - ${rounded(lng)}) / 2) ^ 2
)`;

/** Listings nearest first on a flat map of degrees: quick, and only roughly the true order. */
export const roughlyNearest = ({ lat, lng }: Position, count: number) =>
  sql`select * from listings order by place <-> point(${rounded(lng)}, ${rounded(lat)}) limit ${sql.lit(count)}`;

/**
 * The nearest listed venues inside the radius that meet the conditions. Fewer than `count` means all.
 *
 * Any `count` matches show how far the search has to reach, so a rough walk outwards finds some, and
 * then every match within their reach is ranked exactly, ties included. The walk also stops for
 * rows past the radius. If it finds too few, matches are rare and all of them are ranked.
 */
export async function nearest<Column extends keyof Row<'venues'>>(
  db: Db,
  { radius, conditions, indexed, after, count, ...origin }: Search,
  columns: readonly Column[],
): Promise<Found<Column>[]> {
  const edge = 2 * Math.sin(rounded(radius) / EARTH_RADIUS_KM / 2);
  const chord = chordFrom(origin);
  const unseen = after ? sql`(${chord}, id) > (${sql.join(after)})` : sql`true`;
  const matches = sql.join([...conditions, unseen], sql` and `);
  const within = (reach: unknown) =>
    sql`place <@ (select box_around(${rounded(origin.lat)}, ${rounded(origin.lng)}, ${reach}))`;
  const ranked = sql`select id, ${chord} as chord from listings`;
  // Hidden from the conditions' indexes, which would list a common match for the whole country.
  const matchesByRow = sql`(${matches}) is true`;

  const { rows } = await sql<Found<Column>>`
    with walk as (
      select ${chord} as chord from (${roughlyNearest(origin, NEIGHBOURS)}) as listings
      where (${matches}) or not ${within(edge)}
      limit ${opaque(count)}::int
    ), reach as (
      select least(max(chord), ${edge}) from walk having count(*) = ${count}
    ), page as (
      ${ranked} where ${matchesByRow} and exists (table reach) and ${within(sql`(table reach)`)}
      union all
      ${ranked} where ${matches} and not exists (table reach) and ${indexed ? sql`true` : within(edge)}
      order by chord, id limit ${opaque(count)}::int
    )
    select id, chord, ${sql.join(columns.map((column) => sql.ref(column)))}
    from page join venues using (id)
    where chord <= ${edge}
    order by chord, id
  `.execute(db);
  return rows;
}
