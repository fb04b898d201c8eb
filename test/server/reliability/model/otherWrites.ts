import { canSee, where, worksAt } from './state';
import { SLOTS } from './town';
import type { WriteKind } from './write';

export const otherWrites: Record<string, WriteKind> = {
  review: {
    weight: 3,
    refusals: ['CHECKIN_REQUIRED'],
    plan({ state, venue, guest, random }) {
      const by = guest();
      const key = { userId: by.user.id, venueId: venue.id };
      const values = { stars: random.int(1, 5) };
      return {
        by,
        call: 'saveReview',
        args: { id: venue.id, ...values },
        obstacles: {
          NOT_FOUND: !canSee(state, venue, by),
          OWN_VENUE: worksAt(venue, by),
          CHECKIN_REQUIRED: where(state.checkIns, key).length === 0,
        },
        leaves: { table: 'reviews', key, values },
      };
    },
  },

  deleteReview: {
    weight: 1,
    refusals: ['UNAUTHENTICATED'],
    plan({ venue, guest }) {
      const by = guest();
      const key = { userId: by.user.id, venueId: venue.id };
      const leaves = { table: 'reviews', key, values: undefined };
      return { by, call: 'deleteReview', args: { id: venue.id }, obstacles: {}, leaves };
    },
  },

  editVenue: {
    weight: 3,
    refusals: ['FORBIDDEN'],
    plan({ venue, owner, random }) {
      const [by, key] = [owner(), { id: venue.id }];
      const values = {
        published: !venue.published || random.chance(0.85),
        slots: random.chance(0.85) ? SLOTS : [random.pick(SLOTS)],
        slotCapacity: random.int(1, 3),
        maxParty: random.int(4, 6),
        autoApproveUpTo: random.pick([null, 2]),
      };
      return {
        by,
        call: 'updateVenue',
        args: { ...key, ...values },
        obstacles: { FORBIDDEN: by !== venue.owner },
        leaves: { table: 'venues', key, values },
      };
    },
  },

  deleteAccount: {
    weight: 1,
    refusals: ['UNAUTHENTICATED'],
    plan: ({ guest, staff, aim }) => ({
      by: aim([guest, guest, staff])(),
      call: 'deleteMe',
      obstacles: {},
    }),
  },
};
