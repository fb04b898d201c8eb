import {
  holdsPlace,
  HOUR_MS,
  reservationStatus,
  type Booking,
  type DayBook,
} from '@partiu/contract';
import { searchableName } from '../../utils/nameSearch';

export interface Moment {
  now: Date;
  today: string;
}

export type BookSlot = DayBook['slots'][number];

/** A status from a newer server stays in the book, so that no guest is missed at the door. */
const isGone = ({ status }: Booking) =>
  reservationStatus.options.includes(status) && !holdsPlace(status);

export const bookFilters = {
  all: (booking: Booking) => !isGone(booking),
  expected: (booking: Booking) => !isGone(booking) && !booking.attendance,
  gone: isGone,
};
export type BookFilter = keyof typeof bookFilters;

export const isAhead = ({ startsAt }: BookSlot, now: Date) => new Date(startsAt) > now;

/** A slot stays in play for an hour after its start, for parties that are running late. */
export const isInPlay = (slot: BookSlot, now: Date) =>
  isAhead(slot, new Date(now.getTime() - HOUR_MS));

interface View {
  words: string[];
  filter: BookFilter;
  withEarlier: boolean;
  now: Date;
}

/** The day as one list: each slot, followed by its tables. Tonight starts at the slots in play. */
export function bookRows(
  { date, today, slots, items }: DayBook,
  { words, filter, withEarlier, now }: View,
) {
  // A search looks through the whole day, so that a name is never missed for being filtered out.
  const matches =
    words.length > 0
      ? (booking: Booking) => words.every((word) => searchableName(booking).includes(word))
      : bookFilters[filter];
  const isOverview = words.length === 0 && filter === 'all';
  const groups = slots
    .map((slot) => ({
      slot,
      tables: items.filter((booking) => booking.slot === slot.slot && matches(booking)),
    }))
    .filter(({ slot, tables }) => tables.length > 0 || (isOverview && isAhead(slot, now)));

  const inPlay = groups.filter(({ slot }) => isInPlay(slot, now));
  const shown = isOverview && date === today && !withEarlier && inPlay.length > 0 ? inPlay : groups;
  return {
    rows: shown.flatMap(({ slot, tables }) => [slot, ...tables]),
    hidesEarlier: shown.length < groups.length,
  };
}
