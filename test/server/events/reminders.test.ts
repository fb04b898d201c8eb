import { expect, test } from 'vitest';
import { anEvent, eventNews } from '../../support/events';
import { aVenue, people } from '../../support/factories';
import { at, deliveredTo, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

async function aParty() {
  const [owner, guest, other] = await people(server, 3);
  const { id } = await anEvent(owner, await aVenue(owner));
  await guest.joinList({ id });
  return { owner, guest, other, id };
}

async function remindersAt(instant, person) {
  server.clock.set(instant);
  await Promise.all([server.sweep(), server.sweep()]);
  return (await eventNews(person)).filter(({ title }) => title.startsWith('Tá chegando')).length;
}

test('the list is reminded three hours before, once', async () => {
  const { guest } = await aParty();
  expect(await remindersAt(at(FRIDAY, '18:59:59.999'), guest)).toBe(0);
  expect(await remindersAt(at(FRIDAY, '19:00'), guest)).toBe(1);
  expect(await remindersAt(at(FRIDAY, '21:00'), guest)).toBe(1);
  expect(await deliveredTo(server, guest.email)).toHaveLength(1);
});

test('someone who has only just joined is not reminded', async () => {
  const { other, id } = await aParty();
  server.clock.set(at(FRIDAY, '19:30'));
  await other.joinList({ id });
  expect(await remindersAt(at(FRIDAY, '19:31'), other)).toBe(0);
});

test('a postponed event reminds again for its new night', async () => {
  const { owner, guest, id } = await aParty();
  await remindersAt(at(FRIDAY, '19:00'), guest);
  await owner.updateEvent({ id, localStartsAt: `${SATURDAY}T22:00` });
  expect(await remindersAt(at(SATURDAY, '18:00'), guest)).toBe(1);
  expect(await remindersAt(at(SATURDAY, '19:00'), guest)).toBe(2);
});

test('no reminder goes out for a cancelled event', async () => {
  const { owner, guest, id } = await aParty();
  await owner.cancelEvent({ id });
  expect(await remindersAt(at(FRIDAY, '19:00'), guest)).toBe(0);
});

test('a reminder that an outage held past the start is dropped', async () => {
  const { guest } = await aParty();
  expect(await remindersAt(at(FRIDAY, '22:00'), guest)).toBe(0);
});
