import {
  crowdLevels,
  isOpenAt,
  serviceDayOf,
  shiftDate,
  weekdayOf,
  type Venue,
  type Weekday,
} from '@partiu/contract';
import { slotStart } from '@partiu/server/venueTime';
import type { SeedStep } from './cast';
import { cycle, seededRandom } from './random';

const DAYS_OF_HISTORY = 4 * 7;
const FAVOURITES = [0, 2, 7];

const busyness: Record<Weekday, number> = {
  mon: 0.45,
  tue: 0.55,
  wed: 0.65,
  thu: 0.8,
  fri: 1,
  sat: 1,
  sun: 0.7,
};

/** From 0 to 1: a rush at night, later in a club, and a smaller one at lunch. */
function rush({ category }: Venue, hour: number) {
  const around = (peak: number, width: number) => Math.exp(-(((hour - peak) / width) ** 2));
  if (category === 'cafe') return Math.max(around(10, 3), around(16, 2));
  const peak = category === 'club' ? 25 : category === 'bar' ? 22 : 20.5;
  return Math.max(around(peak, 3.2), 0.6 * around(13, 1.8));
}

function history(venue: Venue) {
  const random = seededRandom(venue.name);
  const reports = [];
  for (let daysAgo = 1; daysAgo <= DAYS_OF_HISTORY; daysAgo++) {
    const date = shiftDate(serviceDayOf(venue.localNow), -daysAgo);
    for (let hour = 5; hour < 29; hour++) {
      const time = `${String(hour % 24).padStart(2, '0')}:00`;
      if (!isOpenAt(venue, date, time)) continue;
      const level = 2 * busyness[weekdayOf(date)] * rush(venue, hour) + random.between(-0.45, 0.45);
      reports.push({
        venueId: venue.id,
        at: slotStart(date, time, venue.timeZone),
        crowd: cycle(crowdLevels, Math.round(level)),
      });
    }
  }
  return reports;
}

export const seedDiscover: SeedStep = async ({ db }, { venues, guest }) => {
  // Written straight to the table: through the API it would be ten thousand requests.
  // Every fifth venue is left without history, as a new one would be.
  for (const reports of venues.filter((_, index) => index % 5 !== 4).map(history)) {
    if (reports.length > 0) await db.insertInto('crowdReports').values(reports).execute();
  }
  for (const index of FAVOURITES) await guest.addFavourite({ id: cycle(venues, index).id });
};
