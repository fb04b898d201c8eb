import { shiftDate, type Endpoints } from '@partiu/contract';
import type { Insertable } from 'kysely';
import type { StaffContext } from '../../context';
import type { Tables } from '../../db/database';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { fromLocal, toLocal } from '../../venueTime';
import { ownPhotoId } from '../photos/ownPhotos';
import { tellWaitingForEvent } from '../waitlist/notifyWaiting';
import { lockLiveEvent, presentEvent, readEvent, type EventRecord } from './eventRecord';
import { tellListWhatMoved } from './tellList';
import { choosePlace, chooseStart, lockSetting, scheduleAt } from './whenAndWhere';

async function addEvent(
  ctx: StaffContext,
  event: Omit<Insertable<Tables['events']>, 'venueId' | 'createdAt'>,
) {
  const { id } = await ctx.db
    .insertInto('events')
    .values({ ...event, venueId: ctx.venueId, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return presentEvent(ctx, await readEvent(ctx, id));
}

export const createEvent: Handler<Endpoints['createEvent']> = async (ctx, input) => {
  const { home, timeZone } = await lockSetting(ctx, ctx.venueId);
  const { name, description, lineup, capacity } = input;
  return addEvent(ctx, {
    name,
    description,
    lineup,
    capacity,
    priceTiers: JSON.stringify(input.priceTiers),
    posterId: await ownPhotoId(ctx, input.poster),
    ...scheduleAt(ctx, chooseStart(input, timeZone), timeZone),
    ...choosePlace(input, home),
  });
};

export const updateEvent: Handler<Endpoints['updateEvent']> = async (ctx, input) => {
  const { id, name, description, lineup, capacity, priceTiers } = input;
  const { home, timeZone } = await lockSetting(ctx, ctx.venueId);
  const before = await lockLiveEvent(ctx, id);
  if (capacity && capacity < before.confirmedCount)
    refuse(
      'CAPACITY_BELOW_LIST',
      `The capacity cannot be lower than the ${before.confirmedCount} people on the list.`,
    );

  const startsAt = chooseStart(input, timeZone, before.startsAt);
  const keepsItsTime = startsAt.getTime() === before.startsAt.getTime();
  await ctx.db
    .updateTable('events')
    .set({
      name,
      description,
      lineup,
      capacity,
      priceTiers: priceTiers && JSON.stringify(priceTiers),
      posterId: await ownPhotoId(ctx, input.poster),
      ...(keepsItsTime ? {} : scheduleAt(ctx, startsAt, timeZone)),
      ...choosePlace(input, home, before),
    })
    .where('id', '=', id)
    .execute();

  const after = await readEvent(ctx, id);
  await tellListWhatMoved(ctx, before, after);
  await tellWaitingForEvent(ctx, id);
  return presentEvent(ctx, after);
};

/** The same weekday and wall-clock time, in the first later week that is still to come. */
function nextWeekly({ startsAt, timeZone }: EventRecord, now: Date): Date {
  const local = toLocal(startsAt, timeZone);
  for (let days = 7; ; days += 7) {
    const start = fromLocal(shiftDate(local.slice(0, 10), days) + local.slice(10), timeZone);
    if (start > now) return start;
  }
}

export const duplicateEvent: Handler<Endpoints['duplicateEvent']> = async (ctx, { id }) => {
  const { home, timeZone } = await lockSetting(ctx, ctx.venueId);
  const original = await readEvent(ctx, id);
  const { name, description, lineup, capacity, posterId } = original;
  return addEvent(ctx, {
    name,
    description,
    lineup,
    capacity,
    posterId,
    priceTiers: JSON.stringify(original.priceTiers),
    ...scheduleAt(ctx, nextWeekly(original, ctx.now), timeZone),
    ...(original.hasOwnAddress ? choosePlace(original, home) : home),
  });
};
