import {
  clockOfMinutes,
  minutesIntoServiceDay,
  offeredSlots,
  shiftDate,
  weekdays,
  type Category,
  type Hours,
} from '@partiu/contract';

export interface SlotRange {
  first: string;
  last: string;
  everyMinutes: number;
}

export const slotIntervals = [15, 30, 60];

/** The range's slots, through midnight if need be. None when it ends before it starts. */
export function slotsIn({ first, last, everyMinutes }: SlotRange): string[] {
  const start = minutesIntoServiceDay(first);
  const length = Math.floor((minutesIntoServiceDay(last) - start) / everyMinutes) + 1;
  return Array.from({ length }, (_, index) => clockOfMinutes(start + index * everyMinutes));
}

const evening: SlotRange = { first: '18:00', last: '22:00', everyMinutes: 60 };
const lunchAndDinner: SlotRange = { ...evening, first: '12:00' };

/** What a new venue starts with. */
export const usualRange: Record<Category, SlotRange> = {
  restaurant: lunchAndDinner,
  bar: evening,
  pizza: evening,
  japanese: lunchAndDinner,
  burger: lunchAndDinner,
  club: { ...evening, first: '22:00', last: '01:00' },
  steakhouse: lunchAndDinner,
  cafe: { ...evening, first: '08:00', last: '17:00' },
};

/** Hours that suit the given slots: from the first one until two hours after the last. */
export const spanAround = ({ first, last }: SlotRange) => ({
  opens: first,
  closes: clockOfMinutes(minutesIntoServiceDay(last) + 120),
});

/** The coarsest range that holds these slots, which are in the night's order. */
export function rangeOf(slots: string[]): SlotRange {
  const ends = { first: slots[0] ?? evening.first, last: slots.at(-1) ?? evening.last };
  const fitting = slotIntervals.filter((everyMinutes) => {
    const generated = slotsIn({ ...ends, everyMinutes });
    return slots.every((slot) => generated.includes(slot));
  });
  return { ...ends, everyMinutes: fitting.at(-1) ?? evening.everyMinutes };
}

const ANY_DATE = '2024-01-01';

/** How many of the slots are offered on the week's fullest day. */
export const mostSlotsInADay = (slots: string[], hours: Hours) =>
  Math.max(
    ...weekdays.map(
      (_, day) => offeredSlots({ slots, hours, closedDates: [] }, shiftDate(ANY_DATE, day)).length,
    ),
  );
