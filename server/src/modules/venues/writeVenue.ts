import {
  addressLine,
  compareSlots,
  foldText,
  type Endpoints,
  type Hours,
  type ParsedArgs,
} from '@partiu/contract';
import type { StaffContext, UserContext } from '../../context';
import type { Row } from '../../db/database';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { followVenue } from '../events/followVenue';
import { ownPhotoIds } from '../photos/ownPhotos';
import { timeZoneAt } from '../postcodes/timeZone';
import { tellWaitingAtVenue } from '../waitlist/notifyWaiting';
import { countAffected } from './affected';
import { reportCrowd } from './reportCrowd';
import { readVenue } from './readVenue';
import { chosenZone, zoneAfterMove } from './venueZone';

type Changes = Omit<ParsedArgs<Endpoints['updateVenue']>, 'id' | 'crowd'>;

const inNightOrder = (slots: string[]) => [...new Set(slots)].sort(compareSlots);

const tidyHours = (hours: Hours): Hours =>
  Object.fromEntries(
    Object.entries(hours).map(([day, spans]) => [
      day,
      [...spans].sort((a, b) => compareSlots(a.opens, b.opens)),
    ]),
  );

/** The given fields as they are stored. Those that were left out stay undefined. */
async function toColumns(ctx: UserContext, changes: Changes) {
  const { photos, hours, closedDates, slots, timeZone, ...plain } = changes;
  return {
    ...plain,
    precision: plain.precision ?? (plain.lat === undefined ? undefined : 'device'),
    searchName: plain.name && foldText(plain.name),
    photoIds: photos && (await ownPhotoIds(ctx, photos)),
    hours: hours && JSON.stringify(tidyHours(hours)),
    closedDates: closedDates && [...new Set(closedDates)].sort(),
    slots: slots && inNightOrder(slots),
    timeZone: timeZone && chosenZone(timeZone),
  };
}

export const createVenue: Handler<Endpoints['createVenue']> = async (ctx, input) => {
  const columns = await toColumns(ctx, input);
  const { photos, ...given } = input;
  const { id } = await ctx.db
    .insertInto('venues')
    .values({
      ...given,
      ...columns,
      searchName: foldText(input.name),
      slots: inNightOrder(input.slots),
      timeZone: columns.timeZone ?? timeZoneAt(input),
      managerId: ctx.user.id,
      createdAt: ctx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readVenue(ctx, id);
};

/** The fields that decide what a guest can book. */
const offerFields = [
  'published',
  'slots',
  'slotCapacity',
  'maxParty',
  'hours',
  'closedDates',
  'timeZone',
  'lat',
  'lng',
] as const;

const placeOf = (venue: Row<'venues'>) =>
  [addressLine(venue), venue.lat, venue.lng, venue.timeZone].join();

async function editVenue(ctx: StaffContext, changes: Changes) {
  const { db, venueId } = ctx;
  if (ctx.role !== 'owner') refuse('FORBIDDEN', 'A host may set only the crowd.');

  const changesOffer = offerFields.some((name) => name in changes);
  const current = db.selectFrom('venues').selectAll().where('id', '=', venueId);
  // The stronger lock waits for bookings under way, so that none is made on the old terms uncounted.
  const locked = changesOffer ? current.forUpdate() : current.forNoKeyUpdate();
  const before = await locked.executeTakeFirstOrThrow();
  if (changes.published && before.suspendedAt) refuse('VENUE_SUSPENDED');

  const columns = await toColumns(ctx, changes);
  const after = await db
    .updateTable('venues')
    .set({
      ...columns,
      timeZone: columns.timeZone ?? zoneAfterMove(before, { ...before, ...changes }),
    })
    .where('id', '=', venueId)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (placeOf(after) !== placeOf(before)) await followVenue(ctx, venueId);
  if (!changesOffer) return undefined;
  await tellWaitingAtVenue(ctx, venueId);
  return countAffected(ctx, before, after);
}

export const updateVenue: Handler<Endpoints['updateVenue']> = async (
  ctx,
  { id, crowd, ...changes },
) => {
  const affected = Object.keys(changes).length > 0 ? await editVenue(ctx, changes) : undefined;
  if (crowd) await reportCrowd(ctx, crowd);
  return {
    ...(await readVenue(ctx, id)),
    affected: affected ?? { reservations: 0, listPlaces: 0 },
  };
};
