import { sql } from 'kysely';
import sharp from 'sharp';
import { anEvent, eventNews } from '../support/events';
import { aPerson, aVenue, people } from '../support/factories';
import { expect, test } from './support/fixtures';
import { button, checkbox, field, pickIn, text, toggle } from './support/steps';

test.beforeEach(({ server }) => server.clock.set('2027-03-05T18:00-03:00'));

test("an owner publishes an event on the venue's clock, with a poster and its own address", async ({
  server,
  openPhone,
}) => {
  const owner = await aPerson(server);
  const venue = await aVenue(owner);
  const phone = await openPhone({ as: owner, path: 'manage/events', timeZone: 'Europe/Lisbon' });
  await button(phone, 'New event').click();
  await button(phone, 'Publish event').click();
  await expect(text(phone, 'Fill this in.')).toHaveCount(3);

  const buffer = await sharp({
    create: { width: 400, height: 500, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Add a photo').click();
  await (await chooser).setFiles({ name: 'poster.png', mimeType: 'image/png', buffer });
  await field(phone, 'Event name').fill('Baile da Madrugada');
  await pickIn(phone, 'Date', '2027-03-05');
  await pickIn(phone, 'Time', '17:00');
  await expect(text(phone, 'That time has passed.')).toBeVisible();
  await pickIn(phone, 'Time', '00:30');
  await expect(text(phone, 'early on Saturday, 6 March')).toBeVisible();
  await field(phone, /^Line-up/).fill('DJ Lua\n\n  MC Sol ');
  await field(phone, /^Capacity/).fill('120');
  for (const [position, label, price] of [
    [1, 'Engano', '1'],
    [2, 'Pista', '19,90'],
  ] as const) {
    await button(phone, 'Add a price').click();
    await field(phone, `Tier ${position}`).fill(label);
    await field(phone, `Price ${position}`).fill(price);
  }
  await button(phone, 'Remove price 1').click();
  await toggle(phone, 'At the venue').click();
  await field(phone, 'CEP').fill('01310100');
  await expect(field(phone, 'Street')).toHaveValue('Avenida Paulista');
  await field(phone, 'Number').fill('1500');
  await button(phone, 'Publish event').click();

  await expect(text(phone, '0 of 120 confirmed')).toBeVisible();
  const { items } = await owner.listVenueEvents({ id: venue.id });
  expect(await owner.getEvent({ id: items[0].id })).toMatchObject({
    startsAt: '2027-03-06T03:30:00.000Z',
    poster: expect.stringContaining('/photos/'),
    lineup: ['DJ Lua', 'MC Sol'],
    priceTiers: [{ label: 'Pista', priceCents: 1990 }],
    address: expect.stringContaining('Avenida Paulista, 1500'),
    hasOwnAddress: true,
  });
});

test('an owner moves, duplicates and cancels an event, and its list is told', async ({
  server,
  openPhone,
}) => {
  const [owner, guest, other] = await people(server, 3);
  const { id } = await anEvent(owner, await aVenue(owner));
  await Promise.all([guest, other].map((person) => person.joinList({ id })));
  const phone = await openPhone({ as: owner, path: 'manage/events' });

  await button(phone, 'Edit: Samba de Sexta').click();
  await field(phone, /^Capacity/).fill('1');
  await button(phone, 'Save').click();
  await expect(text(phone, 'There are already 2 people on the list.')).toBeVisible();
  await field(phone, /^Capacity/).fill('2');
  await pickIn(phone, 'Time', '23:00');
  await expect(text(phone, 'Saving notifies the 2 people on the list.')).toBeVisible();
  await owner.updateEvent({ id, lineup: ['Booked on another phone'] });
  await button(phone, 'Save').click();
  await expect(text(phone, '2 of 2 confirmed')).toBeVisible();

  await button(phone, /^More options/).click();
  await button(phone, 'Duplicate for next week').click();
  await button(phone, 'Duplicate').click();
  await expect(text(phone, 'Fri, 12 Mar · 23:00')).toBeVisible();

  await button(phone, /^More options/)
    .first()
    .click();
  await button(phone, 'Cancel event').click();
  await field(phone, /^Reason/).fill('Chuva forte');
  await button(phone, 'Cancel event').click();
  await expect(text(phone, /^Cancelled$/)).toBeVisible();
  expect(await eventNews(guest)).toHaveLength(2);

  const guestPhone = await openPhone({ as: guest, path: `events/${id}` });
  await expect(text(guestPhone, 'Chuva forte')).toBeVisible();
  await expect(text(guestPhone, 'Booked on another phone')).toBeVisible();
});

test('a host works a door of 2,000 names, which stays readable offline', async ({
  server,
  openPhone,
}) => {
  const [owner, host, scanner] = await people(server, 3);
  const venue = await aVenue(owner);
  await owner.inviteStaff({ id: venue.id, email: host.email });
  const { id } = await anEvent(owner, venue, { localStartsAt: '2027-03-05T19:00' });
  await scanner.joinList({ id });
  await (await aPerson(server, 'Jão')).joinList({ id, fullName: 'João da Conceição' });
  await sql`
    with crowd as (
      insert into users (auth_subject, display_name, created_at)
      select n || '@partiu.test', 'Convidado ' || n, now() from generate_series(1, 1998) as n
      returning id, display_name
    )
    insert into rsvps (event_id, user_id, full_name, phone, created_at)
    select ${id}, id, display_name || ' de Albuquerque', '(11) 98888-7777', now() from crowd
  `.execute(server.db);

  const phone = await openPhone({ as: host, path: 'manage/events' });
  await expect(button(phone, /^Event QR/)).toBeVisible();
  await expect(button(phone, /^(New event|Edit|More options)/)).toHaveCount(0);
  await button(phone, /^Door list/).click();
  await expect(text(phone, '0 of 2,000 arrived')).toBeVisible();

  const rows = phone.getByRole('checkbox');
  await rows.first().hover();
  await phone.mouse.wheel(0, 30_000);
  await expect(rows.filter({ hasText: /Convidado \d{3} / }).first()).toBeAttached();
  expect(await rows.count()).toBeLessThanOrEqual(40);

  const search = phone.getByRole('searchbox');
  await search.fill(' CONCEICAO joao');
  await expect(rows).toHaveCount(1);
  await rows.click();
  await expect(rows).toBeChecked();
  await search.clear();
  await expect(text(phone, '1 of 2,000 arrived')).toBeVisible();

  const { codes } = await host.getEventQr({ id });
  await scanner.checkIn({ payload: codes[0].payload });
  await expect(text(phone, '2 of 2,000 arrived')).toBeVisible({ timeout: 20_000 });

  await phone.waitForFunction(() => /arrived\W+true/.test(JSON.stringify(localStorage)));
  await phone.route('**/api/**', (route) => route.abort());
  await phone.reload();
  await search.fill('joão');
  await expect(checkbox(phone, 'João da Conceição')).toBeChecked();
});
