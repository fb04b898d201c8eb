import { eventPhase, placesLeft, type Endpoints } from '@partiu/contract';
import { sql, type QueryCreator } from 'kysely';
import type { Context } from '../../context';
import { compileOnce } from '../../db/compileOnce';
import type { Tables } from '../../db/database';
import { completeAtCommit, reportLate } from '../../db/lateFields';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { rememberContact } from '../accounts/profile';
import { tellWaitingForEvent } from '../waitlist/notifyWaiting';
import { presentEvent, visibleEvent, type EventRecord } from './eventRecord';

// The event's row is the one that a crowd fights over, so it is touched last, by one statement that
// holds every guard. An account writes one thing at a time, so its entry cannot change meanwhile.

const moveCount = (db: QueryCreator<Tables>, id: string, by: 1 | -1, now: Date) =>
  db
    .updateTable('events')
    .set((eb) => ({ confirmedCount: eb('confirmedCount', '+', by) }))
    .where('id', '=', id)
    .where('startsAt', '>', now)
    .returning(['id', 'capacity', 'confirmedCount']);

const eventToJoin = compileOnce((db, eventId: string, userId: string, now: Date) =>
  visibleEvent({ db, now, user: { id: userId } }, eventId).forKeyShare('venues'),
);

const takeListPlace = compileOnce(
  (db, eventId: string, userId: string, fullName: string | null, phone: string | null, now: Date) =>
    db
      .with('joined', (query) =>
        moveCount(query, eventId, 1, now)
          .where('cancelledAt', 'is', null)
          .where(sql<boolean>`(capacity is null or confirmed_count < capacity)`),
      )
      .with('named', (query) =>
        query
          .insertInto('rsvps')
          .columns(['eventId', 'userId', 'fullName', 'phone', 'createdAt'])
          .expression(sql`select id, ${userId}, ${fullName}, ${phone}, ${now} from joined`),
      )
      .with('doneWaiting', (query) =>
        query.deleteFrom('waitlistEntries').where((eb) => eb.and({ eventId, userId })),
      )
      .selectNoFrom(
        reportLate(
          sql`(select json_build_object('capacity', capacity, 'confirmedCount', confirmed_count) from joined)`,
        ),
      ),
);

function obstacleToJoining({ now }: Context, event: EventRecord) {
  if (event.cancelled) return 'EVENT_CANCELLED';
  if (!event.listed || eventPhase(event, now) !== 'upcoming') return 'LIST_CLOSED';
  return placesLeft(event) > 0 ? undefined : 'LIST_FULL';
}

export const joinList: Handler<Endpoints['joinList']> = async (ctx, { id, ...contact }) => {
  const { db, now, user } = ctx;
  const { rows } = await db.executeQuery(eventToJoin(db, id, user.id, now));
  const event = rows[0] ?? refuse('NOT_FOUND');
  const myEntry = { fullName: null, phone: null, ...event.myEntry, ...contact };
  await rememberContact(ctx, contact);

  if (event.myEntry && !event.cancelled) {
    await db
      .updateTable('rsvps')
      .set(myEntry)
      .where((eb) => eb.and({ eventId: id, userId: user.id }))
      .execute();
    return presentEvent(ctx, { ...event, myEntry });
  }
  const obstacle = obstacleToJoining(ctx, event);
  if (obstacle) refuse(obstacle);

  const guard = takeListPlace(db, id, user.id, myEntry.fullName, myEntry.phone, now);
  return completeAtCommit(db, presentEvent(ctx, { ...event, myEntry }), guard);
};

export const leaveList: Handler<Endpoints['leaveList']> = async (ctx, { id }) => {
  const { db, now, user } = ctx;
  const event = await visibleEvent(ctx, id).executeTakeFirstOrThrow();
  if (!event.myEntry) return presentEvent(ctx, event);

  const freed = await db
    .with('freed', (query) => moveCount(query, id, -1, now))
    .with('struckOff', (query) =>
      query
        .deleteFrom('rsvps')
        .where('eventId', '=', (eb) => eb.selectFrom('freed').select('freed.id'))
        .where('userId', '=', user.id),
    )
    .selectFrom('freed')
    .selectAll()
    .executeTakeFirst();
  if (!freed) refuse('LIST_CLOSED');
  if (freed.capacity !== null) await tellWaitingForEvent(ctx, id);
  return presentEvent(ctx, { ...event, ...freed, myEntry: null });
};
