import type { Row } from '../../db/database';

export type Visit = Pick<Row<'checkIns'>, 'id' | 'venueId' | 'eventId' | 'at'>;
type Goal = Pick<Row<'challenges'>, 'id' | 'venueId' | 'kind' | 'target' | 'createdAt' | 'endsAt'>;

function wasOpen({ id, createdAt, endsAt }: Goal, visit: Visit) {
  const sinceOpening = visit.at.getTime() - createdAt.getTime();
  // Ids sort in order of creation, which settles two things in one millisecond.
  const hadOpened = sinceOpening === 0 ? visit.id > id : sinceOpening > 0;
  return hadOpened && (!endsAt || visit.at < endsAt);
}

export function countsTowards(goal: Goal, visit: Visit): boolean {
  if (!wasOpen(goal, visit)) return false;
  if (goal.kind === 'distinct_venues') return true;
  if (goal.kind === 'events' && !visit.eventId) return false;
  return !goal.venueId || goal.venueId === visit.venueId;
}

/** Progress is worked out from the check-ins, so it is right for a challenge that the guest has only now found. */
export function progressOn(goal: Goal, visits: Visit[]) {
  const counted = visits.filter((visit) => countsTowards(goal, visit));
  const unit = ({ checkins: 'id', distinct_venues: 'venueId', events: 'eventId' } as const)[
    goal.kind
  ];
  const reached = new Set(counted.map((visit) => visit[unit]));

  const lacksOwnVenue =
    goal.kind === 'distinct_venues' && !!goal.venueId && !reached.has(goal.venueId);
  const ceiling = lacksOwnVenue ? goal.target - 1 : goal.target;
  return {
    count: Math.min(reached.size, ceiling),
    awaitsVenueVisit: lacksOwnVenue && reached.size >= ceiling,
  };
}
