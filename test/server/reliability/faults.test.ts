import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { shiftDate } from '@partiu/contract';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { aPlace, people } from '../../support/factories';
import { ops } from '../../support/production';
import { useDeployment } from './faults/deployment';
import { startProxy } from './faults/proxy';
import { copiesMailed, expectEachWriteOnce, PATIENTLY } from './faults/reckoning';
import { startTraffic } from './faults/traffic';

const deployment = useDeployment();

afterEach(() => {
  for (const proxy of [deployment.toDatabase, deployment.toMail]) {
    proxy.comeBack();
    for (const link of proxy.silentLinks()) link.cut();
  }
});

/** A fault between sending a mail and recording that sends it again, so mail is at least once. */
async function expectFullRecovery(traffic) {
  await traffic.keepsFlowing();
  const acknowledged = await traffic.finish();
  await expectEachWriteOnce(deployment, acknowledged);
  expect(await copiesMailed(deployment, acknowledged, { hurry: true })).not.toContain(0);
  await expect.poll(deployment.health, PATIENTLY).toBe(200);
}

const allSendersStalled = () =>
  expect.poll(() => deployment.toMail.silentLinks().length, PATIENTLY).toBeGreaterThanOrEqual(4);

// The worst moment for a fault is when PostgreSQL has committed and the server has not heard so.
describe('under load', { timeout: 180_000 }, () => {
  test('every answer is dropped once, and the repeats change nothing', async () => {
    const { url } = deployment.processes[0];
    const lossy = await startProxy({ host: '127.0.0.1', port: Number(new URL(url).port) });
    onTestFinished(lossy.close);
    lossy.dropAnswers();

    const route = (attempt) => (attempt === 0 ? `http://${lossy.address}` : url);
    const traffic = await startTraffic(deployment, route);
    await traffic.keepsFlowing();
    const acknowledged = await traffic.finish();

    expect(traffic.failures.unanswered).toBeGreaterThanOrEqual(8 * acknowledged.nights.length);
    await expectEachWriteOnce(deployment, acknowledged);
    expect(await copiesMailed(deployment, acknowledged)).toEqual([1]);
  });

  test('a stalled mail server holds up no write, and later gets each mail once', async () => {
    const { toMail, smtp } = deployment;
    toMail.fallSilent();
    const traffic = await startTraffic(deployment);
    await traffic.keepsFlowing();
    const acknowledged = await traffic.finish();
    expect(traffic.failures.unavailable).toBe(0);
    await expectEachWriteOnce(deployment, acknowledged);
    expect(acknowledged.nights.flatMap(({ guest }) => smtp.mailTo(guest.email))).toEqual([]);
    await allSendersStalled();

    // The stalled connections stay open, so the server has to give up on them by itself.
    toMail.comeBack();
    expect(await copiesMailed(deployment, acknowledged)).toEqual([1]);
  });

  test('a process is killed as it commits, with mail in its hands', async () => {
    const { toDatabase, toMail } = deployment;
    toMail.fallSilent();
    const traffic = await startTraffic(deployment);
    await allSendersStalled();
    toMail.comeBack();

    await deployment.addProcess();
    await traffic.keepsFlowing();
    await toDatabase.insteadOf('COMMIT', deployment.killOldest);
    await expectFullRecovery(traffic);
  });

  test('PostgreSQL vanishes as it commits and returns, three times over', async () => {
    const { toDatabase, toMail } = deployment;
    toMail.fallSilent();
    const traffic = await startTraffic(deployment);
    await allSendersStalled();
    toMail.comeBack();

    for (let outage = 0; outage < 3; outage++) {
      await traffic.keepsFlowing();
      await toDatabase.insteadOf('COMMIT', toDatabase.vanish);
      // Mails that end one by one, with nowhere to record it, are the queue's hardest case.
      for (const link of toMail.silentLinks()) await setTimeout(100).then(link.cut);
      await traffic.isTurnedAway();
      expect(await deployment.health()).toBe(503);
      toDatabase.comeBack();
    }
    await expectFullRecovery(traffic);
  });

  test('every connection to PostgreSQL is left half open, as after a failover', async () => {
    const { toDatabase } = deployment;
    const traffic = await startTraffic(deployment);
    await traffic.keepsFlowing();
    await toDatabase.insteadOf('COMMIT', toDatabase.fallSilent);
    expect(await deployment.health()).toBe(503);
    toDatabase.comeBack();
    await expectFullRecovery(traffic);
    expect(traffic.failures.unavailable).toBeGreaterThan(0);
  });

  test('a newer version adds columns under a process that is still running', async () => {
    const traffic = await startTraffic(deployment);
    await traffic.keepsFlowing();
    for (const table of ['reservations', 'events', 'rewards'])
      await deployment.pool.query(`alter table ${table} add column added_later text`);
    await expectFullRecovery(traffic);
  });

  test('past 1,000 requests under way the next is refused, without waiting for them', async () => {
    const stage = deployment.stage();
    const venue = await aPlace(stage);
    await venue.owner.updateMe({ mailEnabled: false });

    const held = [];
    onTestFinished(() => held.forEach(({ call }) => call.destroy()));
    for (const { token } of await people(stage, 50)) {
      for (let days = 1; days <= 20; days++) {
        // The server has taken the request when it asks for the body, which is kept back for now.
        const call = request(`${stage.url}/reservations`, {
          method: 'POST',
          agent: false,
          headers: {
            authorization: `Bearer ${token}`,
            'content-type': 'application/json',
            expect: '100-continue',
          },
        });
        const answer = once(call, 'response').then(([response]) => json(response));
        held.push({ call, answer, date: shiftDate(venue.localNow.slice(0, 10), days) });
        await once(call, 'continue');
      }
    }

    const refused = await fetch(`${stage.url}/venues/${venue.id}`);
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '2']);
    await expect.poll(deployment.health).toBe(200);

    for (const { call, date } of held)
      call.end(JSON.stringify({ venueId: venue.id, date, slot: '20:00', partySize: 2 }));
    const answers = await Promise.all(held.map(({ answer }) => answer));
    const booked = answers.flatMap(({ id }) => id ?? []).sort();
    const isExpected = ({ id, code }) => id || ['SLOT_FULL', 'UNAVAILABLE'].includes(code);
    expect(answers.filter((answer) => !isExpected(answer))).toEqual([]);
    expect(booked).not.toEqual([]);

    const { items } = await venue.owner.listBookings({ id: venue.id, limit: 100 });
    expect(items.map(({ id }) => id).sort()).toEqual(booked);
    expect((await ops(deployment, 'audit')).status).toBe(0);
  });
});
