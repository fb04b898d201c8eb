import { MINUTE_MS, minutesIntoServiceDay, weekdays, type Weekday } from '@partiu/contract';

type Span = [opens: string, closes: string];

const SLOT_MINUTES = 30;

/** Every half hour from opening until an hour before closing. */
function slotsWithin([opens, closes]: Span) {
  const start = minutesIntoServiceDay(opens);
  const length = (minutesIntoServiceDay(closes) - start) / SLOT_MINUTES - 1;
  return Array.from({ length }, (_, i) =>
    new Date((start + i * SLOT_MINUTES) * MINUTE_MS).toISOString().slice(11, 16),
  );
}

const open = (days: readonly Weekday[], ...spans: Span[]) => ({
  hours: Object.fromEntries(
    days.map((day) => [day, spans.map(([opens, closes]) => ({ opens, closes }))]),
  ),
  slots: spans.flatMap(slotsWithin),
});

const tuesdayToSunday = weekdays.slice(1);

export const schedules = {
  allDay: open(weekdays, ['12:00', '04:00']),
  lateNight: open(weekdays, ['18:00', '03:00']),
  lunchAndLate: open(weekdays, ['12:00', '15:30'], ['18:30', '02:00']),
  lunchAndDinner: open(tuesdayToSunday, ['12:00', '15:30'], ['19:00', '23:30']),
  evening: open(tuesdayToSunday, ['18:00', '01:00']),
  longLunch: open(weekdays, ['11:30', '22:00']),
  daytime: open(weekdays, ['07:00', '20:00']),
  everyNight: open(weekdays, ['21:00', '04:30']),
  weekendNights: open(['thu', 'fri', 'sat'], ['22:00', '04:30']),
};
