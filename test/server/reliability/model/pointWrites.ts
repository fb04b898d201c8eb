import { HOUR_MS } from '@partiu/contract';
import { qrOf } from '../../../support/factories';
import { byId, isOverdue, total, where, worksAt } from './state';
import type { WriteKind } from './write';

export const pointWrites: Record<string, WriteKind> = {
  scan: {
    weight: 5,
    refusals: ['ALREADY_CHECKED_IN', 'OWN_VENUE'],
    async plan({ state, venue, here, guest, random }) {
      if (!venue.managerId) return undefined;
      const [by, event] = [guest(), random.chance(0.2) ? here('events').at(-1) : undefined];
      const hoursSince = (instant) => (state.now - instant) / HOUR_MS;
      const visits = where(here('checkIns'), { userId: by.user.id });
      return {
        by,
        call: 'checkIn',
        args: { payload: await qrOf(venue, event) },
        obstacles: {
          CHECK_IN_CLOSED: !venue.published,
          EVENT_CANCELLED: event?.cancelledAt,
          OUTSIDE_EVENT_WINDOW:
            event && (hoursSince(event.startsAt) < -2 || hoursSince(event.startsAt) > 6),
          OWN_VENUE: worksAt(venue, by),
          ALREADY_CHECKED_IN: visits.some(({ at }) => hoursSince(at) < 12),
        },
        claims: ({ id }) => `${id} checked in`,
      };
    },
  },

  redeem: {
    weight: 5,
    refusals: ['INSUFFICIENT_POINTS', 'OUT_OF_STOCK', 'REWARD_LIMIT_REACHED'],
    plan({ state, venue, here, aim, guest }) {
      const [by, reward] = [guest(), aim(here('rewards'), ({ stock }) => stock > 0)];
      const [mine, ofReward] = [{ userId: by.user.id }, { rewardId: reward.id }];
      // An overdue code counts as refunded, whether or not the sweep has come by.
      const overdue = state.redemptions.filter((code) => isOverdue(state, code));
      const held = where(state.redemptions, { ...mine, ...ofReward }).filter(
        (code) => code.status !== 'expired' && !overdue.includes(code),
      );
      const points =
        byId(state.users, by.user.id)?.points + total(where(overdue, mine), 'costPoints');
      return {
        by,
        call: 'redeemReward',
        args: { id: reward.id },
        obstacles: {
          NOT_FOUND: !venue.published,
          OUT_OF_STOCK: reward.stock + where(overdue, ofReward).length === 0,
          REWARD_LIMIT_REACHED: held.length >= reward.perGuestLimit,
          INSUFFICIENT_POINTS: points < reward.costPoints,
        },
        claims: ({ id }) => `${id} issued`,
      };
    },
  },

  confirm: {
    weight: 2,
    refusals: ['REDEMPTION_USED', 'REDEMPTION_EXPIRED'],
    plan({ state, venue, here, aim, staff, random }) {
      const status = random.chance(0.8) ? 'issued' : 'expired';
      const [by, code] = [
        staff(),
        aim(here('redemptions'), (row) => row.userId && row.status === status),
      ];
      if (!code) return undefined;
      return {
        by,
        call: 'confirmRedemption',
        args: { id: venue.id, code: code.code },
        obstacles: {
          FORBIDDEN: !worksAt(venue, by),
          NOT_FOUND: !code.userId,
          REDEMPTION_USED: code.status === 'used',
          REDEMPTION_EXPIRED: code.status === 'expired' || isOverdue(state, code),
          OWN_VENUE: code.userId === by.user.id,
        },
        claims: () => `${code.id} used`,
      };
    },
  },

  reprice: {
    weight: 1,
    refusals: ['FORBIDDEN'],
    plan({ venue, here, aim, owner, random }) {
      const [by, { id }] = [owner(), aim(here('rewards'), ({ stock }) => stock > 0)];
      const values = { costPoints: random.pick([5, 15, 25]) };
      return {
        by,
        call: 'updateReward',
        args: { id, ...values },
        obstacles: { FORBIDDEN: by !== venue.owner },
        leaves: { table: 'rewards', key: { id }, values },
      };
    },
  },
};
