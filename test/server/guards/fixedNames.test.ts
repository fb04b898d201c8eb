// What outside clients are written against. Nothing here comes from the contract, so a rename there fails here.
import { expect, test } from 'vitest';
import { useServer } from '../../support/useServer';
import { first, has, outsideClient } from './outsideClient';
import { picture } from './scene';
import { multipart } from './wire';

const server = useServer();
const { anyone, signIn, openBar } = outsideClient(server);

test('accounts and addresses', async () => {
  has(await anyone('GET /health'), 'status');
  has(await anyone('GET /openapi.json'), 'openapi paths');
  const [ana, bia] = await Promise.all([signIn(), signIn()]);
  has(ana.user, 'id authSubject displayName points activeAddressId createdAt');

  const found = await ana('POST /addresses/lookup', { cep: '01310-100' });
  has(found, 'cep street district city state lat lng precision');
  has(
    await ana('POST /geocode', { street: 'Avenida Paulista', city: 'São Paulo' }),
    'lat lng precision',
  );
  const home = await ana('POST /addresses', { ...found, number: '1000', label: 'Home' });
  has(home, 'id userId label cep street number district city state lat lng');
  const work = await ana('POST /addresses', { ...found, number: null, label: 'Work' });
  const page = await ana('GET /addresses?limit=1');
  expect(page.items).toEqual([home]);
  expect(await ana(`GET /addresses?limit=1&cursor=${page.nextCursor}`)).toEqual({
    items: [work],
    nextCursor: null,
  });

  expect(await ana('PATCH /me', { displayName: 'Aninha' })).toMatchObject({
    displayName: 'Aninha',
    points: 0,
    activeAddressId: home.id,
  });
  expect(JSON.stringify(await ana('GET /me/export'))).toContain('Aninha');
  expect(await ana('POST /addresses/lookup', { cep: '1310100' })).toBe('400 INVALID_INPUT');
  expect(await ana('POST /addresses/lookup', { cep: '00000000' })).toBe('404 NOT_FOUND');
  expect(await ana('PATCH /me', { displayName: 'a'.repeat(70_000) })).toBe('413 TOO_LARGE');
  await Promise.all([ana('DELETE /me'), bia('DELETE /auth/session')]);
  for (const gone of [ana, bia, anyone]) expect(await gone('GET /me')).toBe('401 UNAUTHENTICATED');
});

test('venues', async () => {
  const { id, at, manager, guest } = await openBar(-22);
  const changes = {
    number: '1',
    district: 'Centro',
    cep: '01310100',
    phone: '+5511955550000',
    timeZone: 'America/Sao_Paulo',
    hours: { fri: [{ opens: '18:00', closes: '02:00' }] },
    crowd: 'high',
    closedDates: ['2027-12-25'],
    autoApproveUpTo: 2,
    photos: [(await manager('POST /photos', multipart(picture))).url],
  };
  expect(await manager(`PATCH ${at}`, changes)).toMatchObject({
    ...changes,
    managerId: manager.user.id,
    crowdUpdatedAt: '2027-03-05T21:00:00.000Z',
  });
  for (const category of ['restaurant', 'pizza', 'japanese', 'burger', 'club', 'bar'])
    expect(await manager(`PATCH ${at}`, { category })).toMatchObject({ category });
  expect(await guest(`PATCH ${at}`, { crowd: 'low' })).toBe('403 FORBIDDEN');

  has(
    await anyone(`GET ${at}`),
    'id managerId name category photos street city lat lng hours slots slotCapacity maxParty crowd crowdUpdatedAt ratingAvg ratingCount published',
  );
  const search =
    'lat=-22&lng=-46.6&radius=15&q=acai&category=bar&openNow=true&date=2027-03-05&time=20:00&partySize=2';
  expect(await first(anyone(`GET /venues?${search}`))).toMatchObject({ id, distanceKm: 0 });
  const section = await manager(`POST ${at}/menu-sections`, { name: 'Tigelas' });
  await manager(`POST /menu-sections/${section.id}/items`, { name: 'Açaí', priceCents: 1990 });
  const listed = await first(anyone(`GET ${at}/menu`));
  has(listed, 'id venueId name order');
  has(listed.items[0], 'id sectionId name description priceCents photo');
});

test('reservations and notifications', async () => {
  const { id, at, manager, guest, other } = await openBar();
  const table = { venueId: id, date: '2027-03-05', slot: '20:00', partySize: 4 };
  const booked = await guest('POST /reservations', { ...table, note: 'Janela' });
  has(booked, 'id userId venueId date slot partySize note status reason createdAt updatedAt');
  expect(await first(guest('GET /reservations'))).toEqual({ ...booked, status: 'pending' });
  expect(
    await first(manager(`GET ${at}/reservations?status=pending&date=2027-03-05`)),
  ).toMatchObject(table);
  expect((await anyone(`GET ${at}/slots?date=2027-03-05`)).items[1]).toMatchObject({
    slot: '20:00',
    startsAt: '2027-03-05T23:00:00.000Z',
    available: false,
  });

  expect(await guest('POST /reservations', table)).toBe('409 DUPLICATE_RESERVATION');
  for (const [change, refusal] of [
    [{}, '409 SLOT_FULL'],
    [{ slot: '18:15' }, '409 SLOT_TOO_SOON'],
    [{ date: '2027-03-04' }, '400 DATE_OUT_OF_RANGE'],
    [{ date: '2027-05-05' }, '400 DATE_OUT_OF_RANGE'],
    [{ partySize: 7 }, '400 PARTY_TOO_LARGE'],
    [{ partySize: 999 }, '400 PARTY_TOO_LARGE'],
  ])
    expect(await other('POST /reservations', { ...table, ...change })).toBe(refusal);
  expect(await other('POST /waitlist', table)).toMatchObject(table);

  const move = `PATCH /reservations/${booked.id}`;
  expect(await manager(move, { status: 'approved', reason: null })).toMatchObject({
    status: 'approved',
  });
  expect(await manager(move, { status: 'declined', reason: 'Lotado' })).toBe(
    '409 INVALID_STATUS_CHANGE',
  );
  expect(await guest(move, { status: 'cancelled' })).toMatchObject({ status: 'cancelled' });
  const { items } = await guest('GET /notifications');
  expect(items).toMatchObject([{ kind: 'reservation', refId: booked.id, read: false }]);
  has(items[0], 'id userId title body createdAt');
});

test('events', async () => {
  const { at, manager, guest, other } = await openBar(-21);
  const party = {
    name: 'Samba',
    lineup: ['Raiz'],
    priceTiers: [{ label: 'Pista', priceCents: 2000 }],
  };
  const { id } = await manager(`POST ${at}/events`, {
    ...party,
    startsAt: '2027-03-05T23:00:00-03:00',
  });
  for (const startsAt of [
    '2027-03-06T02:00Z',
    '2027-03-05T23:00:00-0300',
    '2027-03-06T11:00:00.000000+09',
  ])
    expect(await manager(`PATCH /events/${id}`, { startsAt, capacity: 1 })).toMatchObject({
      startsAt: '2027-03-06T02:00:00.000Z',
    });
  for (const event of [
    await anyone(`GET /events/${id}`),
    await first(anyone('GET /events?lat=-21&lng=-46.6&radius=15')),
  ]) {
    expect(event).toMatchObject({
      id,
      ...party,
      startsAt: '2027-03-06T02:00:00.000Z',
      lat: -21,
      lng: -46.6,
      capacity: 1,
    });
    has(event, 'venueId address confirmedCount');
  }

  expect(await guest(`POST /events/${id}/rsvp`)).toMatchObject({ id, confirmedCount: 1 });
  expect(await other(`POST /events/${id}/rsvp`)).toBe('409 LIST_FULL');
  expect(await other('POST /waitlist', { eventId: id })).toMatchObject({ eventId: id });
  expect(await guest(`DELETE /events/${id}/rsvp`)).toMatchObject({ id, confirmedCount: 0 });
  const [{ payload }] = (await manager(`GET /events/${id}/qr`)).codes;
  expect(await guest('POST /checkins', { payload })).toBe('409 OUTSIDE_EVENT_WINDOW');
  server.clock.set('2027-03-06T02:00:00Z');
  expect(await guest(`POST /events/${id}/rsvp`)).toBe('409 LIST_CLOSED');
});

test('check-ins, challenges, rewards and reviews', async () => {
  const { id, at, manager, guest } = await openBar();
  const mine = { userId: guest.user.id, venueId: id };
  const challenge = await manager(`POST ${at}/challenges`, {
    title: 'Estreia',
    kind: 'checkins',
    target: 1,
    rewardPoints: 30,
  });
  has(challenge, 'id venueId title kind target rewardPoints endsAt');
  const reward = await manager(`POST ${at}/rewards`, { title: 'Chope', costPoints: 20 });
  await manager(`PATCH /rewards/${reward.id}`, { stock: 1, active: true });
  has(await first(guest(`GET ${at}/rewards`)), 'id venueId title costPoints stock active');
  const redeem = () => guest(`POST /rewards/${reward.id}/redeem`);
  expect(await redeem()).toBe('409 INSUFFICIENT_POINTS');
  expect(await guest(`PUT ${at}/review`, { stars: 5 })).toBe('403 CHECKIN_REQUIRED');

  const { serverTime, codes } = await manager(`GET ${at}/qr`);
  expect([codes[0].validFrom, codes[1].validFrom]).toEqual([
    serverTime,
    '2027-03-05T21:01:00.000Z',
  ]);
  const { payload } = codes[0];
  expect(payload).toMatch(new RegExp(`^ci:${id}:${Date.parse(serverTime) / 60_000}:\\w+$`));
  expect(await guest('POST /checkins', { payload: 'https://example.com' })).toBe('400 QR_INVALID');
  expect(await guest('POST /checkins', { payload })).toMatchObject({
    ...mine,
    eventId: null,
    at: serverTime,
    pointsAwarded: 10,
    points: 40,
    challenges: [{ id: challenge.id }],
  });
  expect(await first(guest('GET /challenges'))).toMatchObject({
    id: challenge.id,
    count: 1,
    completedAt: serverTime,
  });
  expect(await guest('POST /checkins', { payload })).toBe('409 ALREADY_CHECKED_IN');
  server.clock.advance(5 * 60_000);
  expect(await guest('POST /checkins', { payload })).toBe('409 QR_EXPIRED');

  const redemption = await redeem();
  has(redemption, 'id userId rewardId code status createdAt');
  expect(await redeem()).toBe('409 OUT_OF_STOCK');
  expect(await manager(`POST ${at}/redemptions/confirm`, { code: redemption.code })).toMatchObject({
    status: 'used',
  });

  expect(await guest(`PUT ${at}/review`, { stars: 5, comment: 'Ótimo' })).toMatchObject(mine);
  has(
    await first(anyone(`GET ${at}/reviews`)),
    'id userId venueId stars comment createdAt updatedAt',
  );
  await guest(`DELETE ${at}/review`);
  expect(await first(anyone(`GET ${at}/reviews`))).toBeUndefined();
});
