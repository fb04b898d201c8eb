import { expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson, aVenue } from '../../support/factories';
import { at, deliveredTo, SATURDAY, useServer } from '../../support/useServer';
import { exchange } from './wire';

const server = useServer();

const MARKUP = `"'><x-evil a=1>{{title}}\r\nATTENDEE:x`;
const ON_ONE_LINE = MARKUP.replace('\r\n', ' ');
const ESCAPED = '&quot;&#39;&gt;&lt;x-evil a&#x3D;1&gt;{{title}}';

async function aVenueOfMarkup() {
  const owner = await aPerson(server, MARKUP);
  const venue = await aVenue(
    owner,
    Object.fromEntries(
      ['name', 'description', 'street', 'number', 'district', 'city'].map((key) => [key, MARKUP]),
    ),
  );
  const event = await anEvent(owner, venue, { name: MARKUP, localStartsAt: `${SATURDAY}T21:00` });
  return { owner, venue, event };
}

test('names and reasons stay text in the mail and calendar files of a whole night', async () => {
  const { owner, venue, event } = await aVenueOfMarkup();
  const [guest, host] = [await aPerson(server, MARKUP, 'en'), await aPerson(server, MARKUP)];
  const reason = MARKUP;
  const ask = async () =>
    (
      await guest.createReservation({
        venueId: venue.id,
        date: SATURDAY,
        slot: '20:00',
        partySize: 2,
        note: MARKUP,
        fullName: MARKUP,
      })
    ).id;

  await owner.inviteStaff({ id: venue.id, email: host.email, name: MARKUP });
  await owner.moveReservation({ id: await ask(), status: 'declined', reason });
  const { id } = await owner.moveReservation({ id: await ask(), status: 'approved' });
  await guest.joinList({ id: event.id });
  await owner.updateEvent({ id: event.id, address: MARKUP });
  server.clock.set(at(SATURDAY, '18:00'));
  await server.sweep();
  await owner.callOffBooking({ id, reason });
  await owner.cancelEvent({ id: event.id, reason });

  const [toGuest, ...toStaff] = await Promise.all(
    [guest, host, owner].map(({ email }) => deliveredTo(server, email)),
  );
  expect(toGuest).toHaveLength(7);
  for (const { subject, text, html } of [toGuest, ...toStaff].flat()) {
    expect(subject).not.toMatch(/[\r\n]/);
    expect(text).toContain(ON_ONE_LINE);
    expect(html).toContain(ESCAPED);
    expect(html).not.toContain('<x-evil');
  }

  const [calendar] = toGuest.flatMap(({ attachments = [] }) => attachments);
  const lines = calendar.content.replaceAll('\r\n ', '').split(/[\r\n]+/);
  expect(
    lines.filter((line) => line.includes('ATTENDEE')).map((line) => line.split(':')[0]),
  ).toEqual(['SUMMARY', 'LOCATION']);
});

test("an event's page and a link into the app keep markup as text", async () => {
  const { event } = await aVenueOfMarkup();
  const page = await exchange(server, `/open/events/${event.id}`);
  expect(page.text).toContain(ESCAPED);
  expect(page.text).not.toContain('<x-evil');

  const link = await exchange(server, "/open/a'onclick='x&b");
  expect(link.text).toContain('href="partiu://a&#39;onclick&#x3D;&#39;x&amp;b"');
});
