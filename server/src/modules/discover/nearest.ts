import { field, type Position } from '@partiu/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import type { StoredCard } from './card';
import { allOf, opaque, type Filter } from './filter';
import { boxAround, chordOf, mapKeepsOrder, rounded, spotOf, type Circle } from './flatMap';

/** How many of the nearest listings are tried before a match counts as rare. */
const NEIGHBOURS = 4000;
/** Matches read past the last one wanted, to show that none was skipped. */
const SPARE = 2;

/** A place in the order: the distance as `chordFrom` gives it, then the id. */
export const nearestKey = z.tuple([z.number().nonnegative(), field.id]);
type NearestKey = z.output<typeof nearestKey>;

export interface Ranked {
  id: string;
  chord: number;
}
export type RankedCard = Ranked & { card: StoredCard };

export const keyOf = ({ chord, id }: Ranked): NearestKey => [chord, id];
const byKey = (a: Ranked, b: Ranked) => a.chord - b.chord || (a.id < b.id ? -1 : 1);

export interface Search extends Circle, Filter {
  after?: NearestKey;
  count: number;
}

/** The straight line to a listing on a unit sphere. It sorts like the true distance; no index serves it. */
export const chordFrom = ({ lat, lng }: Position) => sql`2 * sqrt(
  sin(radians(place[1] - ${rounded(lat)}) / 2) ^ 2
  + ${Math.cos((lat * Math.PI) / 180)} * cos(radians(place[1])) * sin(radians(place[0] - ${rounded(lng)}) / 2) ^ 2
)`;

/**
 * The nearest listed venues inside the radius that meet the conditions. Fewer than `count` means all.
 *
 * A walk outwards on the flat map takes the first few matches. That is very nearly the true order,
 * so the spare ones nearly always prove the result. When they do not, because of ties or because
 * matches are rare, every match within reach is ranked.
 */
async function nearest<Found extends Ranked>(
  db: Db,
  search: Search,
  columns: RawBuilder<unknown>,
): Promise<Found[]> {
  const { radius, indexed = [], conditions = [], after, count } = search;
  const edge = chordOf(radius);
  const byRow = after ? [...conditions, sql`(chord, id) > (${sql.join(after)})`] : conditions;
  const matches = allOf(byRow);
  const within = (chord: number) => allOf([sql`spot <@ ${boxAround(search, chord)}`, ...indexed]);
  const page = (rows: Found[]) => rows.slice(0, count).filter(({ chord }) => chord <= edge);

  const outwards = (picked: typeof columns, limit: number) => sql<Found>`
    select ${picked}, ${chordFrom(search)} as chord from listings where ${within(edge)}
    order by spot <-> ${spotOf(search)} limit ${opaque(limit, 'int')}`;

  const mayGiveUp = byRow.length > 0;
  const walk = mayGiveUp
    ? sql<Found>`
        select ${columns}, chord from (${outwards(sql`*`, NEIGHBOURS)}) as listings
        where ${matches} limit ${opaque(count + SPARE, 'int')}`
    : outwards(columns, count + SPARE);
  const walked = (await walk.execute(db)).rows.sort(byKey);
  const reach = Math.min(walked[count - 1]?.chord ?? edge, edge);
  const foundAll = !mayGiveUp && walked.length < count + SPARE;
  if (foundAll || mapKeepsOrder(search, reach, walked.at(-1)?.chord ?? 0)) return page(walked);

  const { rows } = await sql<Found>`
    select ${columns}, chord from (select *, ${chordFrom(search)} as chord from listings) as listings
    where ${within(reach)} and ${matches}
    order by chord, id limit ${opaque(count, 'int')}
  `.execute(db);
  return page(rows);
}

export const nearestIds = (db: Db, search: Search) => nearest<Ranked>(db, search, sql`id`);

export const nearestCards = (db: Db, search: Search) =>
  nearest<RankedCard>(db, search, sql`id, card`);
