import { isDeepStrictEqual as equal } from 'node:util';
import { added, byId, isOverdue, tablesIn, where } from './state';

const succeeded = (results) => results.filter(({ outcome }) => outcome === 'ok');

/** What has happened to each row, worded as writes claim it. Time alone causes an expiry. */
function happenings({ before, after }) {
  const became = (table, test) =>
    after[table].filter((row) => test(row) && !test(byId(before[table], row.id)));
  const said = (what) => (row) => ({ ...row, claim: `${row.id} ${what}` });
  return [
    ...added({ before, after }, 'journal')
      .filter(({ move }) => move !== 'pending > expired')
      .map(({ reservationId, move }) =>
        said(move.split(' > ')[1])(byId(after.reservations, reservationId)),
      ),
    ...added({ before, after }, 'checkIns').map(said('checked in')),
    ...added({ before, after }, 'redemptions').map(said('issued')),
    ...became('redemptions', (code) => code.status === 'used').map(said('used')),
    ...became('events', (event) => event.cancelledAt).map(said('cancelled')),
  ];
}

function isLeft(state, { table, key, values }) {
  const [row] = where(state[table], key);
  return row && values ? equal(row, { ...row, ...values }) : row === values;
}

/** What is true of one round, from the state `before` it to the one `after`. Each gives what breaks it. */
export const roundRules = {
  'no answer is a server error': ({ results }) =>
    results.filter(({ tries }) => tries.some(({ status }) => status >= 500)),

  'a write sent alone ends as the model says': ({ results, isAlone }) =>
    results.filter(({ outcome, foreseen }) => isAlone && !foreseen.includes(outcome)),

  'a refused write changes nothing': ({ before, after, results, isAlone }) =>
    // A second scan is refused, but still marks the guest as arrived.
    results.filter(
      ({ outcome }) =>
        isAlone && !['ok', 'ALREADY_CHECKED_IN'].includes(outcome) && !equal(before, after),
    ),

  'a write sent twice under one key gets one answer': ({ results }) =>
    results.filter(({ tries, answer }) =>
      succeeded(tries).some((other) => !equal(other.answer, answer)),
    ),

  'no booking is accepted into a full slot': (round) =>
    added(round, 'reservations').filter((row) => {
      // The venue may have been edited at the same moment, before this booking or after it.
      const edits = where(succeeded(round.results), { kind: 'editVenue' }).map(({ args }) => args);
      const terms = where([...round.before.venues, ...edits], { id: row.venueId });
      const tables = tablesIn(round.after.reservations, row);
      return terms.every(({ slotCapacity }) => tables > slotCapacity);
    }),

  'what was acknowledged happened, once': (round) => {
    const happened = happenings(round);
    return round.results.filter(
      ({ claim }) =>
        claim && [happened, round.results].some((all) => where(all, { claim }).length !== 1),
    );
  },

  'nothing happened unasked, but for what a deletion cancels': (round) =>
    happenings(round).filter(({ claim, userId, source, venueId }) => {
      const isOrphan =
        (source === 'app' && !userId) || !byId(round.after.venues, venueId).managerId;
      if (isOrphan && claim.includes('cancelled')) return false;
      return where(round.results, { claim }).length === 0;
    }),

  'a row holds what one of its acknowledged writes left': ({ after, results }) => {
    const edits = succeeded(results).flatMap(({ leaves }) => leaves ?? []);
    return edits.filter(({ key }) => {
      if (key.userId && !byId(after.users, key.userId)) return false;
      return !edits.some((rival) => equal(rival.key, key) && isLeft(after, rival));
    });
  },

  'an account goes exactly when its deletion is acknowledged': ({ before, after, results }) =>
    before.users.filter(
      ({ id }) =>
        where(succeeded(results), { kind: 'deleteAccount', userId: id }).length !==
        (byId(after.users, id) ? 0 : 1),
    ),

  'a code that was used or refunded stays so': ({ before, after }) =>
    before.redemptions.filter(
      ({ id, status }) => status !== 'issued' && byId(after.redemptions, id).status !== status,
    ),

  'a sweep on its own leaves nothing overdue': ({ after, results, swept }) =>
    [
      ...where(after.reservations, { status: 'pending' }).filter((r) => r.startsAt <= after.now),
      ...after.redemptions.filter((code) => isOverdue(after, code)),
    ].filter(() => swept && results.length === 0),
};
