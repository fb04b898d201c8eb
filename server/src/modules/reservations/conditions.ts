import type { ReservationStatus } from '@partiu/contract';
import { sql } from 'kysely';

// Conditions on `reservations`.

/** The statuses are written into the statement: a partial index cannot serve a bound value. */
export const statusIs = (...statuses: ReservationStatus[]) =>
  sql<boolean>`reservations.status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;

export const idIs = (id: string) => sql<boolean>`reservations.id = ${id}`;

export const startsAfter = (now: Date) => sql<boolean>`reservations.starts_at > ${now}`;

export const isOverdue = (now: Date) =>
  sql<boolean>`(${statusIs('pending')} and reservations.starts_at <= ${now})`;
