import { expect, test } from 'vitest';
import { anEvent, eventNews } from '../../support/events';
import { aPerson, aVenue, people } from '../../support/factories';
import { outcome, tally } from '../../support/outcomes';
import { useSecondProcess } from '../../support/secondProcess';
import { useServer } from '../../support/useServer';

const server = useServer();
const second = useSecondProcess(server);

async function aRush(guests, capacity) {
  const owner = await aPerson(server);
  const { id } = await anEvent(owner, await aVenue(owner), { capacity });
  async function counts() {
    const { items, event } = await owner.getDoorList({ id });
    return { names: items.length, confirmed: event.confirmedCount, capacity: event.capacity };
  }
  return { owner, id, counts, crowd: (await people(server, guests)).map(second.alternate) };
}

test('200 guests for 50 places leave 50', async () => {
  const { id, crowd, counts } = await aRush(200, 50);
  const outcomes = await tally(crowd.map((guest) => guest.joinList({ id })));
  expect(outcomes).toEqual({ ok: 50, LIST_FULL: 150 });
  expect(await counts()).toMatchObject({ names: 50, confirmed: 50 });
});

test('each guest in a rush is told the count that they made, and the same when they ask again', async () => {
  const { id, crowd } = await aRush(30, 50);
  const join = (guest) => guest.via({ headers: { 'idempotency-key': 'tonight' } }).joinList({ id });
  const answers = await Promise.all(crowd.map(join));
  expect(answers.map(({ confirmedCount }) => confirmedCount).sort((a, b) => a - b)).toEqual(
    crowd.map((_, index) => index + 1),
  );
  expect(await Promise.all(crowd.map(join))).toEqual(answers);
});

test('one guest tapping ten times takes one place, and frees one', async () => {
  const { id, crowd, counts } = await aRush(2, 5);
  await crowd[1].joinList({ id });
  const taps = Array(10).fill(crowd[0]).map(second.alternate);
  expect(await tally(taps.map((guest) => guest.joinList({ id })))).toEqual({ ok: 10 });
  expect(await counts()).toMatchObject({ names: 2, confirmed: 2 });
  expect(await tally(taps.map((guest) => guest.leaveList({ id })))).toEqual({ ok: 10 });
  expect(await counts()).toMatchObject({ names: 1, confirmed: 1 });
});

test('the count equals the names while people come and go and the capacity shrinks', async () => {
  const { owner, id, crowd, counts } = await aRush(40, 30);
  const [leaving, coming] = [crowd.slice(0, 10), crowd.slice(10)];
  await Promise.all(leaving.map((guest) => guest.joinList({ id })));

  const [, , joins] = await Promise.all([
    outcome(owner.updateEvent({ id, capacity: 15 })),
    Promise.all(leaving.map((guest) => guest.leaveList({ id }))),
    tally(coming.map((guest) => guest.joinList({ id }))),
  ]);
  const { names, confirmed, capacity } = await counts();
  expect([names, confirmed]).toEqual([joins.ok, joins.ok]);
  expect(names).toBeLessThanOrEqual(capacity);
});

test('everyone who gets on the list as it is cancelled is told', async () => {
  const { owner, id, crowd } = await aRush(30, null);
  const joins = crowd.map((guest) => outcome(guest.joinList({ id })));
  await Promise.race(joins);
  await owner.cancelEvent({ id });

  for (const [index, result] of (await Promise.all(joins)).entries()) {
    expect(['ok', 'EVENT_CANCELLED']).toContain(result);
    expect(await eventNews(crowd[index])).toHaveLength(result === 'ok' ? 1 : 0);
  }
});
