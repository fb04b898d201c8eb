import { anEvent } from '../support/events';
import { aPerson, aVenue } from '../support/factories';
import { expect, test } from './support/fixtures';
import { button, radio, tab } from './support/steps';

const HOUR_MS = 3_600_000;
const manaus = { city: 'Manaus', state: 'AM', lat: -3.1303, lng: -60.0234, offset: '-04:00' };
const rioBranco = { city: 'Rio Branco', state: 'AC', lat: -9.9747, lng: -67.81, offset: '-05:00' };

for (const [timeZone, { offset, ...place }, hoursWrong] of [
  ['UTC', manaus, 0],
  ['UTC', rioBranco, -30],
  ['America/Sao_Paulo', manaus, 30],
  ['America/Sao_Paulo', rioBranco, 0],
  ['Asia/Tokyo', manaus, 0],
  ['Asia/Tokyo', rioBranco, 30],
] as const) {
  test(`a night in ${place.city}, on a phone in ${timeZone} that is ${hoursWrong} hours wrong`, async ({
    server,
    openPhone,
  }) => {
    server.clock.set(`2027-03-05T19:20${offset}`);
    const [owner, guest] = [await aPerson(server), await aPerson(server)];
    const venue = await aVenue(owner, place);
    await anEvent(owner, venue);
    const page = await openPhone({
      as: guest,
      path: `venues/${venue.id}/reserve`,
      at: place,
      timeZone,
      before: (page) =>
        page.clock.setSystemTime(server.clock.now().getTime() + hoursWrong * HOUR_MS),
    });

    await radio(page, '21:00').click();
    await expect(page.getByRole('radio', { name: '19:00', disabled: false })).toBeHidden();
    await button(page, 'Request for 2 · Today, 21:00').click();
    await expect(button(page, 'Bar do Zé, Today · 21:00, Pending')).toBeVisible();
    const [table] = (await guest.listReservations()).items;
    expect(new Date(table.startsAt)).toEqual(new Date(`2027-03-05T21:00${offset}`));

    await tab(page, 'Events').click();
    await button(page, /^Samba de Sexta.*Today · 22:00/).click();
    await expect(button(page, 'Confirm')).toBeEnabled();
  });
}
