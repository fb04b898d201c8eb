import { HOUR_MS, MINUTE_MS } from '@partiu/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson, aPlace, qrOf, visit } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { balanceOf } from '../../support/points';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();
let bar, ana;
beforeEach(async () => {
  [bar, ana] = await Promise.all([aPlace(server), aPerson(server)]);
});

describe('the QR', () => {
  test('comes as 30 codes, one a minute, each good when its minute comes', async () => {
    server.clock.set(at(FRIDAY, '18:00:42'));
    const { serverTime, codes } = await bar.owner.getVenueQr({ id: bar.id });
    expect(serverTime).toBe(at(FRIDAY, '18:00:42').toISOString());
    expect(codes).toHaveLength(30);
    expect(codes[0].validFrom).toBe(at(FRIDAY, '18:00').toISOString());
    expect(codes[0].payload).toMatch(
      new RegExp(`^ci:${bar.id}:${+at(FRIDAY, '18:00') / MINUTE_MS}:[0-9a-f]+$`),
    );
    expect(codes[29].validFrom).toBe(at(FRIDAY, '18:29').toISOString());

    server.clock.set(codes[29].validFrom);
    expect(await outcome(ana.checkIn({ payload: codes[29].payload }))).toBe('ok');
  });

  test('is for the staff alone, and never holds the secret', async () => {
    expect(await outcome(ana.getVenueQr({ id: bar.id }))).toBe('FORBIDDEN');
    const { qrSecret } = await server.db
      .selectFrom('venues')
      .select('qrSecret')
      .where('id', '=', bar.id)
      .executeTakeFirstOrThrow();
    expect(JSON.stringify(await bar.owner.getVenueQr({ id: bar.id }))).not.toContain(qrSecret);
  });

  test.each([
    ['17:58:59.999', 'QR_EXPIRED'],
    ['17:59:00', 'ok'],
    ['18:01:59.999', 'ok'],
    ['18:02:00', 'QR_EXPIRED'],
  ])('of 18:00, scanned at %s: %s', async (time, expected) => {
    const payload = await qrOf(bar);
    server.clock.set(at(FRIDAY, time));
    expect(await outcome(ana.checkIn({ payload }))).toBe(expected);
    expect(await balanceOf(ana)).toBe(expected === 'ok' ? 10 : 0);
  });

  test('is invalid with any part changed', async () => {
    const other = await aPlace(server);
    const [, id, bucket, hmac] = (await qrOf(bar)).split(':');
    for (const payload of [
      `ci:${other.id}:${bucket}:${hmac}`,
      `ci:${ana.user.id}:${bucket}:${hmac}`,
      `ci:${id}:${Number(bucket) + 1}:${hmac}`,
      `ci:${id}:${Number(bucket) - 9}:${hmac}`,
      `ci:${id}:${bucket}:${hmac.slice(0, -1)}${hmac.endsWith('0') ? 1 : 0}`,
      `ci:${id}:${bucket}:`,
      'https://example.com/\0',
    ])
      expect(await outcome(ana.checkIn({ payload }))).toBe('QR_INVALID');
  });
});

describe('a check-in', () => {
  test('awards 10 points, recorded with their cause and venue', async () => {
    expect(await visit(ana, bar)).toMatchObject({
      venueId: bar.id,
      eventId: null,
      pointsAwarded: 10,
      points: 10,
      arrived: false,
      challenges: [],
    });
    expect((await ana.listLedger()).items).toMatchObject([
      { points: 10, cause: 'check_in', venueName: bar.name },
    ]);
  });

  test('comes once in 12 hours at each venue', async () => {
    await visit(ana, bar);
    server.clock.advance(12 * HOUR_MS - 1);
    expect(await outcome(visit(ana, bar))).toBe('ALREADY_CHECKED_IN');
    expect(await outcome(visit(ana, await aPlace(server)))).toBe('ok');
    server.clock.advance(1);
    expect(await outcome(visit(ana, bar))).toBe('ok');
    expect(await balanceOf(ana)).toBe(30);
  });

  test('whose answer was lost gets that answer again', async () => {
    const retrying = ana.via({ headers: { 'idempotency-key': 'one scan' } });
    expect(await visit(retrying, bar)).toEqual(await visit(retrying, bar));
    expect(await balanceOf(ana)).toBe(10);
  });

  test('is refused to the owner and to a host', async () => {
    await bar.owner.inviteStaff({ id: bar.id, email: ana.email });
    expect(await outcome(visit(bar.owner, bar))).toBe('OWN_VENUE');
    expect(await outcome(visit(ana, bar))).toBe('OWN_VENUE');
  });

  test('is refused at an unpublished venue, whose staff are told so', async () => {
    await bar.owner.updateVenue({ id: bar.id, published: false });
    expect(await outcome(visit(ana, bar))).toBe('CHECK_IN_CLOSED');
    expect((await bar.owner.getVenueQr({ id: bar.id })).closedBecause).toBe('CHECK_IN_CLOSED');
  });

  test('within 12 hours of another awards nothing, but still marks the table as arrived', async () => {
    server.clock.set(at(FRIDAY, '13:00'));
    await visit(ana, bar);
    const { id } = await ana.createReservation({
      venueId: bar.id,
      date: FRIDAY,
      slot: '20:00',
      partySize: 2,
    });
    await bar.owner.moveReservation({ id, status: 'approved' });

    server.clock.set(at(FRIDAY, '19:55'));
    await expect(visit(ana, bar)).rejects.toMatchObject({
      code: 'ALREADY_CHECKED_IN',
      arrived: true,
    });
    const { items } = await bar.owner.listBookings({ id: bar.id, date: FRIDAY });
    expect(items).toMatchObject([{ id, attendance: 'arrived' }]);
    expect(await balanceOf(ana)).toBe(10);
  });
});

describe('at a party that starts at 23:00', () => {
  let party;
  beforeEach(async () => {
    party = await anEvent(bar.owner, bar, { localStartsAt: `${FRIDAY}T23:00` });
  });

  test.each([
    [FRIDAY, '20:59:59.999', 'OUTSIDE_EVENT_WINDOW'],
    [FRIDAY, '21:00', 'ok'],
    [SATURDAY, '01:00', 'ok'],
    [SATURDAY, '05:00', 'ok'],
    [SATURDAY, '05:00:00.001', 'OUTSIDE_EVENT_WINDOW'],
  ])('a scan on %s at %s: %s', async (date, time, expected) => {
    server.clock.set(at(date, time));
    expect(await outcome(visit(ana, bar, party))).toBe(expected);
  });

  test("the venue's 12 hours apply, and the name on the list is ticked all the same", async () => {
    await visit(ana, bar);
    await ana.joinList({ id: party.id });
    server.clock.set(at(FRIDAY, '23:10'));
    await expect(visit(ana, bar, party)).rejects.toMatchObject({
      code: 'ALREADY_CHECKED_IN',
      arrived: true,
    });
    const rsvp = await server.db
      .selectFrom('rsvps')
      .select('arrivedAt')
      .where('eventId', '=', party.id)
      .executeTakeFirst();
    expect(rsvp.arrivedAt).toEqual(at(FRIDAY, '23:10'));
  });

  test('a scan is refused once it is cancelled', async () => {
    await bar.owner.cancelEvent({ id: party.id });
    server.clock.set(at(FRIDAY, '23:00'));
    expect(await outcome(visit(ana, bar, party))).toBe('EVENT_CANCELLED');
  });
});
