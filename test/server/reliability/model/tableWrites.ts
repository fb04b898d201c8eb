import { MINUTE_MS, shiftDate } from '@partiu/contract';
import { isActive, standingTables, startOf, tablesIn, today, where, worksAt } from './state';
import { SLOTS, type Scene } from './town';
import type { WriteKind } from './write';

function chooseTable({ state, venue, aim, random }: Scene) {
  const nights = [0, 1].map((days) => shiftDate(today(state), days));
  const { date, slot } = aim(nights.flatMap((date) => SLOTS.map((slot) => ({ date, slot }))));
  const table = { venueId: venue.id, date, slot, partySize: random.int(1, 5) };
  return { table, isFull: tablesIn(standingTables(state), table) >= venue.slotCapacity };
}

function requestObstacles({ state, venue }: Scene, { user }, { venueId, date, slot, partySize }) {
  return {
    NOT_FOUND: !venue.published,
    SLOT_NOT_OFFERED: !venue.slots.includes(slot),
    SLOT_TOO_SOON: startOf({ date, slot }) - state.now < 30 * MINUTE_MS,
    PARTY_TOO_LARGE: partySize > venue.maxParty,
    DUPLICATE_RESERVATION: where(standingTables(state), { userId: user.id, venueId, date })[0],
  };
}

export const tableWrites: Record<string, WriteKind> = {
  book: {
    weight: 8,
    refusals: ['SLOT_FULL', 'DUPLICATE_RESERVATION'],
    plan(scene) {
      const [by, { table, isFull }] = [scene.guest(), chooseTable(scene)];
      return {
        by,
        call: 'createReservation',
        args: table,
        obstacles: { ...requestObstacles(scene, by, table), SLOT_FULL: isFull },
        claims: ({ id, status }) => `${id} ${status}`,
      };
    },
  },

  bookByPhone: {
    weight: 1,
    refusals: ['SLOT_FULL'],
    plan(scene) {
      const [by, { table, isFull }] = [scene.staff(), chooseTable(scene)];
      const { venueId: id, ...wish } = table;
      return {
        by,
        call: 'createBooking',
        args: { id, ...wish, source: 'phone', fullName: 'Dona Célia' },
        obstacles: {
          FORBIDDEN: !worksAt(scene.venue, by),
          SLOT_NOT_OFFERED: !scene.venue.slots.includes(table.slot),
          SLOT_FULL: isFull,
        },
        claims: ({ id }) => `${id} approved`,
      };
    },
  },

  wait: {
    weight: 1,
    refusals: ['PLACE_AVAILABLE'],
    plan(scene) {
      const [by, { table, isFull }] = [scene.guest(), chooseTable(scene)];
      const obstacles = { ...requestObstacles(scene, by, table), PLACE_AVAILABLE: !isFull };
      return { by, call: 'joinWaitlist', args: table, obstacles };
    },
  },

  answer: {
    weight: 4,
    refusals: ['INVALID_STATUS_CHANGE'],
    plan({ state, venue, here, aim, staff, random }) {
      const awaitsAnswer = (row) => row.status === 'pending' && row.startsAt > state.now;
      const [by, row] = [staff(), aim(here('reservations'), awaitsAnswer)];
      if (!row) return undefined;
      const status = random.pick(['approved', 'approved', 'declined']);
      const isOutsider = !worksAt(venue, by);
      return {
        by,
        call: 'moveReservation',
        args: { id: row.id, status },
        obstacles: {
          [row.userId === by.user.id ? 'FORBIDDEN' : 'NOT_FOUND']: isOutsider,
          INVALID_STATUS_CHANGE: !awaitsAnswer(row),
        },
        claims: () => `${row.id} ${status}`,
      };
    },
  },

  cancel: {
    weight: 3,
    refusals: ['INVALID_STATUS_CHANGE'],
    plan({ state, here, aim, personWith }) {
      const isAhead = (row) => isActive(row) && row.startsAt > state.now;
      const ofGuests = here('reservations').filter(({ userId }) => userId);
      const row = aim(ofGuests, isAhead);
      if (!row) return undefined;
      return {
        by: personWith(row.userId),
        call: 'moveReservation',
        args: { id: row.id, status: 'cancelled' },
        obstacles: { INVALID_STATUS_CHANGE: !isAhead(row) },
        claims: () => `${row.id} cancelled by guest`,
      };
    },
  },

  callOff: {
    weight: 1,
    refusals: ['INVALID_STATUS_CHANGE'],
    plan({ state, venue, here, aim, staff }) {
      const isOn = (row) =>
        row.status === 'approved' && !row.attendance && row.date >= today(state);
      const [by, row] = [staff(), aim(here('reservations'), isOn)];
      if (!row) return undefined;
      return {
        by,
        call: 'callOffBooking',
        args: { id: row.id, reason: 'Faltou luz.' },
        obstacles: {
          FORBIDDEN: !worksAt(venue, by),
          INVALID_STATUS_CHANGE: !isOn(row),
        },
        claims: () => `${row.id} cancelled by venue`,
      };
    },
  },
};
