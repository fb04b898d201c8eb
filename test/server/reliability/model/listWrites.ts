import { HOUR_MS } from '@partiu/contract';
import { canSee, isUpcoming, where } from './state';
import type { Scene } from './town';
import type { WriteKind } from './write';

function chooseList({ state, here, aim }: Scene, fits = (event) => isUpcoming(state, event)) {
  const event = aim(here('events'), fits);
  return { event, names: where(state.rsvps, { eventId: event.id }) };
}

const editObstacles = ({ state, venue }: Scene, by, event) => ({
  FORBIDDEN: by !== venue.owner,
  EVENT_CANCELLED: event.cancelledAt,
  EVENT_OVER: state.now - event.startsAt > 6 * HOUR_MS,
});

export const listWrites: Record<string, WriteKind> = {
  join: {
    weight: 4,
    refusals: ['LIST_FULL', 'LIST_CLOSED'],
    plan(scene) {
      const { state, venue } = scene;
      const [by, { event, names }] = [scene.guest(), chooseList(scene)];
      const key = { eventId: event.id, userId: by.user.id };
      const isNew = where(names, key).length === 0;
      return {
        by,
        call: 'joinList',
        args: { id: event.id },
        obstacles: {
          NOT_FOUND: isNew && !canSee(state, venue, by),
          EVENT_CANCELLED: event.cancelledAt,
          LIST_CLOSED: isNew && (!venue.published || event.startsAt <= state.now),
          LIST_FULL: isNew && names.length >= event.capacity,
        },
        leaves: { table: 'rsvps', key, values: {} },
      };
    },
  },

  leave: {
    weight: 2,
    refusals: ['LIST_CLOSED'],
    plan(scene) {
      const { state, venue, random } = scene;
      const hasNames = ({ id }) => where(state.rsvps, { eventId: id }).length > 0;
      const { event, names } = chooseList(scene, random.pick([hasNames, undefined]));
      const by = random.pick([scene.guest(), ...names.map((row) => scene.personWith(row.userId))]);
      const key = { eventId: event.id, userId: by.user.id };
      const isListed = where(names, key).length > 0;
      return {
        by,
        call: 'leaveList',
        args: { id: event.id },
        obstacles: {
          NOT_FOUND: !isListed && !canSee(state, venue, by),
          LIST_CLOSED: isListed && event.startsAt <= state.now,
        },
        leaves: { table: 'rsvps', key, values: undefined },
      };
    },
  },

  resizeList: {
    weight: 1,
    refusals: ['CAPACITY_BELOW_LIST'],
    plan(scene) {
      const [by, { event, names }] = [scene.owner(), chooseList(scene)];
      const [key, values] = [{ id: event.id }, { capacity: scene.random.int(1, 3) }];
      return {
        by,
        call: 'updateEvent',
        args: { ...key, ...values },
        obstacles: {
          ...editObstacles(scene, by, event),
          CAPACITY_BELOW_LIST: values.capacity < names.length,
        },
        leaves: { table: 'events', key, values },
      };
    },
  },

  cancelEvent: {
    weight: 1,
    refusals: ['EVENT_CANCELLED'],
    plan(scene) {
      const [by, { event }] = [scene.owner(), chooseList(scene)];
      return {
        by,
        call: 'cancelEvent',
        args: { id: event.id },
        obstacles: editObstacles(scene, by, event),
        claims: () => `${event.id} cancelled`,
      };
    },
  },
};
