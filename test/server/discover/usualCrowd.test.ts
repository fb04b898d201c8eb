import { shiftDate } from '@partiu/contract';
import { expect, test } from 'vitest';
import { aPerson, aVenue } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { at, FRIDAY, useServer } from '../../support/useServer';

const server = useServer();

/** The usual crowd after the same reports, by São Paulo's clock, on each of these past Fridays. */
async function usualAfter(weeksAgo, reports, changes = {}) {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner, changes);
  for (const weeks of weeksAgo) {
    for (const [time, crowd] of reports) {
      server.clock.set(at(shiftDate(FRIDAY, -7 * weeks), time));
      await owner.updateVenue({ id, crowd });
    }
  }
  server.clock.set(at(FRIDAY, '18:00'));
  const { items } = await server.nobody.getUsualCrowd({ id });
  return items.map(({ weekday, hour, level }) => `${weekday} ${hour}h ${level}`);
}

test('a report counts until the next one, or for three hours, and past midnight is still Friday', async () => {
  expect(
    await usualAfter(
      [3, 2, 1],
      [
        ['21:00', 'low'],
        ['22:30', 'high'],
      ],
    ),
  ).toEqual(['fri 21h 1', 'fri 22h 2', 'fri 23h 3', 'fri 0h 3', 'fri 1h 3']);
});

test('two weeks are not enough, however many reports they hold, and old weeks do not count', async () => {
  expect(
    await usualAfter(
      [13, 2, 1],
      [
        ['21:00', 'low'],
        ['21:10', 'normal'],
        ['21:20', 'high'],
      ],
    ),
  ).toEqual([]);
});

test("hours are the venue's own, and end when it closes", async () => {
  const venue = {
    timeZone: 'America/Manaus',
    hours: { fri: [{ opens: '18:00', closes: '22:00' }] },
  };
  expect(await usualAfter([3, 2, 1], [['21:00', 'normal']], venue)).toEqual([
    'fri 20h 2',
    'fri 21h 2',
  ]);
});

test("an unpublished venue's history is not shown", async () => {
  const { id } = await aVenue(await aPerson(server), { published: false });
  expect(await outcome(server.nobody.getUsualCrowd({ id }))).toBe('NOT_FOUND');
});
