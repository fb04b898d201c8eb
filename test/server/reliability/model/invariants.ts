import { HOUR_MS, MINUTE_MS } from '@partiu/contract';
import { byId, isActive, isUpcoming, tablesIn, total, where } from './state';
import { SUPPLY } from './town';

/** Every legal move, with what the guest is told of it. */
const MOVES = {
  'new > pending': [],
  'new > approved': ['approved'],
  'pending > approved': ['approved'],
  'pending > declined': ['declined'],
  'pending > expired': ['expired'],
  'pending > cancelled by guest': [],
  'approved > cancelled by guest': [],
  'pending > cancelled by venue': ['called_off'],
  'approved > cancelled by venue': ['called_off'],
};
const NOT_ABOUT_A_MOVE = ['requested', 'booked', 'reminder', 'unanswered'];

const paidFor = (codes) => codes.filter(({ status }) => status !== 'expired');
const repeated = (rows, ...columns) => {
  const keys = rows.map((row) => columns.map((column) => row[column]).join());
  return rows.filter((_, index) => keys.indexOf(keys[index]) < index);
};

const finishedBy = ({ challenges, checkIns }, userId) =>
  challenges.filter(({ venueId, target }) => where(checkIns, { userId, venueId }).length >= target);

/** What is true of the database at any quiet moment. Each gives the rows that break it. */
export const invariants = {
  'one active reservation per guest, venue and date': ({ reservations }) =>
    repeated(
      reservations.filter((row) => row.userId && isActive(row)),
      ...['userId', 'venueId', 'date'],
    ),

  'statuses move only in legal ways': ({ journal }) => journal.filter(({ move }) => !MOVES[move]),

  "one notification per move, but none for the guest's own cancel": (state) =>
    state.reservations.filter(({ id, userId }) => {
      const moves = userId ? where(state.journal, { reservationId: id }) : [];
      const due = moves.flatMap(({ move }) => MOVES[move]).map((topic) => [userId, topic]);
      const told = where(state.notifications, { refId: id })
        .filter(({ topic }) => !NOT_ABOUT_A_MOVE.includes(topic))
        .map((news) => [news.userId, news.topic]);
      return told.join() !== due.join();
    }),

  'nobody is told the same thing twice': ({ notifications }) =>
    repeated(
      notifications.filter(({ topic }) => topic !== 'place_opened'),
      ...['userId', 'refId', 'topic'],
    ),

  'slots count their tables': ({ slotLoads, reservations }) =>
    [...slotLoads, ...reservations.filter(isActive)].filter(({ venueId, date, slot }) => {
      const key = { venueId, date, slot };
      return total(where(slotLoads, key), 'booked') !== tablesIn(reservations, key);
    }),

  'nobody waits for a table that they could book': ({ now, ...state }) =>
    state.waitlistEntries.filter((wait) => {
      const { published, slots, maxParty, slotCapacity } = byId(state.venues, wait.venueId);
      const isOffered = published && slots.includes(wait.slot) && wait.partySize <= maxParty;
      const hasRoom = tablesIn(state.reservations, wait) < slotCapacity;
      return isOffered && hasRoom && wait.startsAt - now >= 30 * MINUTE_MS;
    }),

  'lists count their names, within capacity': ({ events, rsvps }) =>
    events.filter(({ id, confirmedCount, capacity }) => {
      const names = where(rsvps, { eventId: id }).length;
      return confirmedCount !== names || names > capacity;
    }),

  'everyone on the list of a cancelled event was told': ({ events, rsvps, notifications }) =>
    rsvps.filter(
      ({ eventId, userId }) =>
        byId(events, eventId).cancelledAt &&
        where(notifications, { userId, refId: eventId, topic: 'cancelled' }).length === 0,
    ),

  'ratings follow their reviews': ({ venues, reviews }) =>
    venues.filter(({ id, ratingCount, ratingSum }) => {
      const given = where(reviews, { venueId: id });
      return ratingCount !== given.length || ratingSum !== total(given, 'stars');
    }),

  'a balance equals its ledger and is never negative': ({ users, ledgerEntries }) =>
    users.filter(
      ({ id, points }) =>
        points < 0 || points !== total(where(ledgerEntries, { userId: id }), 'points'),
    ),

  'a balance is what was earned less what was spent': (state) =>
    state.users.filter(({ id: userId, points }) => {
      const visits = where(state.checkIns, { userId }).length;
      const earned = 10 * visits + total(finishedBy(state, userId), 'rewardPoints');
      return points !== earned - total(paidFor(where(state.redemptions, { userId })), 'costPoints');
    }),

  'a challenge pays once, when it is finished': (state) =>
    state.users.filter(({ id: userId }) => {
      const paid = where(state.ledgerEntries, { userId, cause: 'challenge' });
      const due = finishedBy(state, userId).map(({ id }) => id);
      return String(paid.map(({ refId }) => refId).sort()) !== String(due);
    }),

  'check-ins at one venue are 12 hours apart': ({ checkIns }) =>
    checkIns.filter(({ id, userId, venueId, at }) => {
      const earlier = where(checkIns, { userId, venueId }).filter((other) => other.id < id);
      return userId && earlier.some((other) => at - other.at < 12 * HOUR_MS);
    }),

  'stock is conserved': ({ rewards, redemptions }) =>
    rewards.filter(
      ({ id, stock }) =>
        stock < 0 || stock + paidFor(where(redemptions, { rewardId: id })).length !== SUPPLY,
    ),

  'nobody passes the limit of one reward each': ({ redemptions }) =>
    repeated(
      paidFor(redemptions).filter(({ userId }) => userId),
      ...['userId', 'rewardId'],
    ),

  'nothing is still promised to a deleted guest, or by a deleted owner': (state) =>
    [
      ...state.reservations.filter((row) => isActive(row) && row.startsAt > state.now),
      ...state.events.filter((event) => isUpcoming(state, event)),
      ...where(state.redemptions, { status: 'issued' }),
      ...state.waitlistEntries,
    ].filter(
      ({ userId, source, venueId }) =>
        (userId === null && source !== 'phone') || !byId(state.venues, venueId).managerId,
    ),
};
