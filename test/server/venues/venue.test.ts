import { describe, expect, test } from 'vitest';
import { aPerson, aVenue, kmNorthOf, PAULISTA } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();
const MANAUS = { lat: -3.1302, lng: -60.0234 };
const RIO_BRANCO = { lat: -9.974, lng: -67.8076 };

async function ownedVenue(changes?) {
  const owner = await aPerson(server);
  const venue = await aVenue(owner, changes);
  return { owner, venue, id: venue.id };
}

describe('who sees a venue', () => {
  test('only its staff, until it is published', async () => {
    const { owner, id } = await ownedVenue({ published: false });
    const guest = await aPerson(server);
    expect(await outcome(guest.getVenue({ id }))).toBe('NOT_FOUND');
    expect(await outcome(server.nobody.getMenu({ id }))).toBe('NOT_FOUND');
    expect(await owner.getVenue({ id })).toMatchObject({ role: 'owner', managerId: owner.user.id });

    await owner.updateVenue({ id, published: true });
    expect(await server.nobody.getVenue({ id })).toMatchObject({ role: null, managerId: null });
  });

  test('not even the owner gets its QR secret', async () => {
    const { venue, id } = await ownedVenue();
    const { qrSecret } = await server.db
      .selectFrom('venues')
      .select('qrSecret')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    expect(JSON.stringify(venue)).not.toContain(qrSecret);
  });

  test('a suspended venue can be edited but not published', async () => {
    const { owner, id } = await ownedVenue({ published: false });
    await server.db
      .updateTable('venues')
      .set({ suspendedAt: new Date() })
      .where('id', '=', id)
      .execute();
    expect(await outcome(owner.updateVenue({ id, published: true }))).toBe('VENUE_SUSPENDED');
    expect(await owner.updateVenue({ id, name: 'Outro' })).toMatchObject({
      name: 'Outro',
      suspended: true,
      published: false,
    });
  });
});

describe('editing', () => {
  test('slots lose repeats and follow the order of the night', async () => {
    const { venue } = await ownedVenue({ slots: ['00:30', '19:00', '23:30', '19:00', '05:00'] });
    expect(venue.slots).toEqual(['05:00', '19:00', '23:30', '00:30']);
  });

  test('a field that is left out stays, and null clears one', async () => {
    const { owner, venue, id } = await ownedVenue({ phone: '11 98888-7777', description: 'Samba' });
    expect(await owner.updateVenue({ id })).toEqual(venue);
    expect(await owner.updateVenue({ id, phone: null })).toEqual({ ...venue, phone: null });
  });

  test.each(['acai', ' AÇAÍ '])('a search for "%s" finds a venue by its new name', async (q) => {
    const { owner, id } = await ownedVenue();
    await owner.updateVenue({ id, name: 'Casa do Açaí' });
    const { items } = await server.nobody.searchVenues({ ...PAULISTA, q });
    expect(items.map((venue) => venue.id)).toContain(id);
  });

  test.each([
    { name: '  ' },
    { slots: ['24:00'] },
    { slotCapacity: 0 },
    { closedDates: ['2027-02-30'] },
    { timeZone: 'America/Atlantis' },
    { timeZone: '-03:00' },
    { lat: 91 },
  ])('%j is refused', async (changes) => {
    const { owner, id } = await ownedVenue();
    expect(await outcome(owner.updateVenue({ id, ...changes }))).toBe('INVALID_INPUT');
  });
});

describe('time', () => {
  test.each([
    [PAULISTA, 'America/Sao_Paulo', '18:00'],
    [MANAUS, 'America/Manaus', '17:00'],
    [RIO_BRANCO, 'America/Rio_Branco', '16:00'],
  ])('a venue at %j is in %s', async (position, timeZone, clock) => {
    const { venue } = await ownedVenue(position);
    expect(venue).toMatchObject({ timeZone, localNow: `${FRIDAY}T${clock}` });
  });

  test('a chosen zone outlasts a small move, but not one to another zone', async () => {
    const { owner, id } = await ownedVenue({ timeZone: 'america/cuiaba' });
    expect((await owner.updateVenue({ id, ...kmNorthOf(PAULISTA, 1) })).timeZone).toBe(
      'America/Cuiaba',
    );
    expect((await owner.updateVenue({ id, ...RIO_BRANCO })).timeZone).toBe('America/Rio_Branco');
  });

  test("Friday's hours run into Saturday", async () => {
    const { owner, id } = await ownedVenue({
      hours: { fri: [{ opens: '18:00', closes: '02:00' }] },
    });
    server.clock.set(at(SATURDAY, '01:59'));
    expect((await owner.getVenue({ id })).openNow).toBe(true);
    server.clock.set(at(SATURDAY, '02:00'));
    expect((await owner.getVenue({ id })).openNow).toBe(false);
  });
});

test('only setting the crowd renews its age, and each setting joins the history', async () => {
  const { owner, venue, id } = await ownedVenue();
  expect(venue.crowdUpdatedAt).toBeNull();
  await owner.updateVenue({ id, crowd: 'low' });
  await owner.updateVenue({ id, crowd: 'high' });
  server.clock.set(at(FRIDAY, '19:00'));
  await owner.updateVenue({ id, crowd: 'high' });
  server.clock.set(at(FRIDAY, '20:00'));
  await owner.updateVenue({ id, name: 'Outro' });

  expect(await server.nobody.getVenue({ id })).toMatchObject({
    crowd: 'high',
    crowdUpdatedAt: at(FRIDAY, '19:00').toISOString(),
  });
  const history = server.db
    .selectFrom('crowdReports')
    .select(['at', 'crowd'])
    .where('venueId', '=', id)
    .orderBy('at');
  expect(await history.execute()).toEqual([
    { at: at(FRIDAY, '18:00'), crowd: 'high' },
    { at: at(FRIDAY, '19:00'), crowd: 'high' },
  ]);
});
