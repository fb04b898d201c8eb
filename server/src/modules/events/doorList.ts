import type { DoorEntry, Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import { wholeList } from '../../db/paging';
import type { Handler } from '../../module';
import { presentEvent, readEvent } from './eventRecord';

const entryColumns = [
  'rsvps.id',
  'users.displayName as guestName',
  'rsvps.fullName',
  'rsvps.phone',
  sql<boolean>`rsvps.arrived_at is not null`.as('arrived'),
] as const;

// Sorted here, since the database's collation is whatever its operator chose.
const alphabet = new Intl.Collator('pt-BR', { sensitivity: 'base', numeric: true });
const nameAtDoor = ({ fullName, guestName }: DoorEntry) => fullName ?? guestName;

export const getDoorList: Handler<Endpoints['getDoorList']> = async (ctx, { id }) => {
  const [event, entries] = await Promise.all([
    readEvent(ctx, id),
    ctx.db
      .selectFrom('rsvps')
      .innerJoin('users', 'users.id', 'rsvps.userId')
      .select(entryColumns)
      .where('eventId', '=', id)
      .orderBy('rsvps.id')
      .execute(),
  ]);
  entries.sort((a, b) => alphabet.compare(nameAtDoor(a), nameAtDoor(b)));
  return { ...wholeList(entries), event: presentEvent(ctx, event) };
};

export const setDoorArrival: Handler<Endpoints['setDoorArrival']> = (
  { db, now },
  { id, arrived },
) =>
  db
    .updateTable('rsvps')
    .from('users')
    .set({ arrivedAt: arrived ? sql`coalesce(arrived_at, ${now})` : null })
    .whereRef('users.id', '=', 'rsvps.userId')
    .where('rsvps.id', '=', id)
    .returning(entryColumns)
    .executeTakeFirstOrThrow();
