import {
  CROWD_FRESH_MINUTES,
  distanceKm,
  foldText,
  MINUTE_MS,
  type Crowd,
  type Endpoints,
  type ParsedArgs,
} from '@partiu/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { toLocal } from '../../venueTime';
import { presentCard } from './card';
import { opaque } from './filter';
import { keyOf, nearestCards, nearestIds, nearestKey, type Search } from './nearest';
import { grant, narrowTo, type Granted, type Table, type Wish } from './wish';
import { zoneAround } from './zoneAround';

type Input = ParsedArgs<Endpoints['searchVenues']>;

const LARGEST_BATCH = 2000;

/** The spelling finds the candidates in the index, but does not tell one symbol from another. */
const nameHolds = (text: string) =>
  sql`spelling like (select '%' || spell_out(${text}) || '%') and strpos(search_name, ${text}) > 0`;

function crowdIs(crowd: Crowd, now: Date) {
  const freshSince = new Date(now.getTime() - CROWD_FRESH_MINUTES * MINUTE_MS);
  return sql`crowd_updated_at >= ${opaque(freshSince, 'timestamptz')} and crowd = ${opaque(crowd)}`;
}

const conditionsOf = ({ q, category, crowd }: Input, now: Date) => [
  ...(q ? [nameHolds(foldText(q))] : []),
  ...(category ? [sql`category = ${opaque(category)}`] : []),
  ...(crowd ? [crowdIs(crowd, now)] : []),
];

function tableOf({ date, time, partySize }: Input): Table | undefined {
  if (date && time && partySize) return { date, time, partySize };
  if (date || time || partySize) refuse('INVALID_INPUT', 'date, time and partySize go together');
  return undefined;
}

/** Takes ever larger batches of candidates until enough of them match, or none is left. */
async function nearestGranted(ctx: Context, wish: Wish, search: Search) {
  const filter = narrowTo(search, wish, ctx.now, await zoneAround(ctx.db, search));
  const granted = [];
  let { after } = search;
  for (let count = Math.ceil(search.count * 1.25); ; count = Math.min(count * 4, LARGEST_BATCH)) {
    const batch = await nearestIds(ctx.db, { ...search, ...filter, after, count });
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
    indexed: conditionsOf(input, ctx.now),
    after: readCursor(input.cursor, nearestKey),
    count: limit + 1,
  };
  const found: Granted[] =
    wish.openNow || wish.table
      ? await nearestGranted(ctx, wish, search)
      : await nearestCards(ctx.db, search);

  const { items, nextCursor } = mapPage(toPage(found, limit, keyOf), ({ card, freeSlots }) => {
    const venue = presentCard(ctx, card);
    const km = Math.round(distanceKm(search, venue) * 1000) / 1000;
    return Object.assign(venue, { distanceKm: km, freeSlots });
  });
  const zone = items[0]?.timeZone ?? (await zoneAround(ctx.db, search)).zone;
  return { items, nextCursor, localNow: toLocal(ctx.now, zone) };
};
