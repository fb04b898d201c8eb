import {
  CROWD_FRESH_MINUTES,
  distanceKm,
  foldText,
  MINUTE_MS,
  type Endpoints,
  type ParsedArgs,
} from '@partiu/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { toLocal } from '../../venueTime';
import { planColumns } from '../reservations/slots';
import { keyOf, nearest, nearestKey, opaque, type Search } from './nearest';
import { summaryColumns, withCover } from './summary';
import { grant, narrowTo, type Table, type Wish } from './wish';
import { zoneAround } from './zoneAround';

type Input = ParsedArgs<Endpoints['searchVenues']>;

const LARGEST_BATCH = 2000;

function filtersOf({ q = '', category, crowd }: Input, now: Date) {
  const text = foldText(q);
  // With no three letters in a row there is no trigram, and LIKE could read the whole name index.
  const hasTrigram = /[a-z\d]{3}/.test(text);
  const inName = hasTrigram
    ? sql`search_name like ${opaque(`%${text.replace(/[\\%_]/g, '\\$&')}%`)}`
    : sql`strpos(search_name, ${text}) > 0`;
  const freshSince = new Date(now.getTime() - CROWD_FRESH_MINUTES * MINUTE_MS);
  return {
    indexed: hasTrigram || !!category || !!crowd,
    conditions: [
      ...(text ? [inName] : []),
      ...(category ? [sql`category = ${opaque(category)}`] : []),
      ...(crowd ? [sql`crowd = ${crowd} and crowd_updated_at >= ${freshSince}`] : []),
    ],
  };
}

function tableOf({ date, time, partySize }: Input): Table | undefined {
  if (date && time && partySize) return { date, time, partySize };
  if (date || time || partySize) refuse('INVALID_INPUT', 'date, time and partySize go together');
  return undefined;
}

/** Takes ever larger batches of candidates until enough of them match, or none is left. */
async function nearestGranted(ctx: Context, wish: Wish, search: Search) {
  const conditions = [
    ...search.conditions,
    ...narrowTo(wish, ctx.now, await zoneAround(ctx.db, search)),
  ];
  const granted = [];
  let { after } = search;
  for (let count = Math.ceil(search.count * 1.25); ; count = Math.min(count * 4, LARGEST_BATCH)) {
    const batch = await nearest(ctx.db, { ...search, conditions, after, count }, [
      ...summaryColumns,
      ...planColumns,
    ]);
    granted.push(...(await grant(ctx, wish, batch)));
    const last = batch[count - 1];
    if (!last || granted.length >= search.count) return granted;
    after = keyOf(last);
  }
}

export const searchVenues: Handler<Endpoints['searchVenues']> = async (ctx, input) => {
  const { lat, lng, radius, limit } = input;
  const wish = { openNow: input.openNow, table: tableOf(input) };
  const search = {
    lat,
    lng,
    radius,
    ...filtersOf(input, ctx.now),
    after: readCursor(input.cursor, nearestKey),
    count: limit + 1,
  };
  const venues =
    wish.openNow || wish.table
      ? await nearestGranted(ctx, wish, search)
      : await nearest(ctx.db, search, [...summaryColumns, 'timeZone']);

  return {
    ...mapPage(toPage(venues, limit, keyOf), (venue) =>
      Object.assign(withCover(ctx, venue), {
        distanceKm: Math.round(distanceKm(search, venue) * 1000) / 1000,
      }),
    ),
    localNow: toLocal(ctx.now, venues[0]?.timeZone ?? (await zoneAround(ctx.db, search))),
  };
};
