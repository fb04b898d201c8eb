import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { DAY_MS, shiftDate } from '@partiu/contract';
import { onTestFinished } from 'vitest';
import { anEvent } from '../../../support/events';
import { aPerson, aPlace } from '../../../support/factories';
import { aChallenge, aReward } from '../../../support/points';
import type { Deployment } from './deployment';

const PHONES = 4;
export const PLENTY = 10_000;

async function openVenue(stage) {
  const venue = await aPlace(stage, { slotCapacity: PLENTY });
  await venue.owner.updateMe({ mailEnabled: false });
  await aChallenge(venue, { target: 1, rewardPoints: 20 });
  const startsAt = new Date(Date.now() + 2 * DAY_MS).toISOString();
  return {
    ...venue,
    event: await anEvent(venue.owner, venue, { startsAt }),
    reward: await aReward(venue, { costPoints: 25, stock: PLENTY }),
  };
}

/**
 * Guests who come one after another, a few at a time, each for a whole night out at one venue. Like
 * the app, they repeat a call under the same key until it is answered. `route` picks each try's address.
 */
export async function startTraffic(
  deployment: Deployment,
  route: (attempt: number) => string = () => deployment.processes[0].url,
) {
  const stage = deployment.stage();
  const venue = await openVenue(stage);
  const { id, owner } = venue;
  const nights = [];
  const failures = { unanswered: 0, unavailable: 0 };
  let state: 'open' | 'closing' | 'abandoned' = 'open';

  async function insist(person, call, args) {
    const headers = { 'idempotency-key': randomUUID() };
    for (let attempt = 0; state !== 'abandoned'; attempt++) {
      await setTimeout(20);
      try {
        return await person.via({ url: route(attempt), headers })[call](args);
      } catch (error) {
        if (error.status === 503) failures.unavailable++;
        else if (error.cause) failures.unanswered++;
        else throw error;
      }
    }
    throw new Error(`${call} was never answered.`);
  }

  async function scan(guest) {
    const { codes } = await insist(owner, 'getVenueQr', { id });
    // The code on the door may turn during an outage.
    return insist(guest, 'checkIn', { payload: codes[0].payload }).catch((error) =>
      error.code === 'QR_EXPIRED' ? scan(guest) : Promise.reject(error),
    );
  }

  async function nightOut() {
    const guest = await aPerson(stage);
    const date = shiftDate(venue.localNow.slice(0, 10), 2);
    const table = { venueId: id, date, slot: '20:00', partySize: 2 };
    const reservation = await insist(guest, 'createReservation', table);
    await insist(owner, 'moveReservation', { id: reservation.id, status: 'approved' });
    await insist(guest, 'joinList', { id: venue.event.id });
    const checkIn = await scan(guest);
    const redemption = await insist(guest, 'redeemReward', { id: venue.reward.id });
    await insist(owner, 'confirmRedemption', { id, code: redemption.code });
    const review = await insist(guest, 'saveReview', { id, stars: 4 });
    nights.push({ guest, reservation, checkIn, redemption, review });
  }

  const phones = Array.from({ length: PHONES }, async (_, index) => {
    // Out of step, so that a fault meets each phone at a different write.
    await setTimeout(index * 60);
    while (state === 'open') await nightOut();
  });
  const over = Promise.all(phones);
  over.catch(() => (state = 'abandoned'));
  onTestFinished(async () => {
    state = 'abandoned';
    await Promise.allSettled(phones);
  });

  /** Waits until `count` has grown by `more`. Any refusal but a 503 rejects it. */
  async function untilGrown(count: () => number, more: number) {
    const goal = count() + more;
    while (count() < goal) await Promise.race([over, setTimeout(20)]);
  }

  return {
    failures,
    keepsFlowing: () => untilGrown(() => nights.length, PHONES),
    isTurnedAway: () => untilGrown(() => failures.unavailable, 2 * PHONES),
    /** Lets the nights under way end, and gives all that was acknowledged. */
    async finish() {
      state = 'closing';
      await over;
      return { venue, nights };
    },
  };
}
