import {
  challengeKinds,
  dateOf,
  DAY_TURNS_AT,
  shiftDate,
  timeOf,
  type Challenge,
  type ChallengeKind,
} from '@partiu/contract';
import { i18n } from '../../../i18n';
import { formatDate } from '../../../utils/format';
import type { IconName } from '../../ui';

const icons: Partial<Record<ChallengeKind, IconName>> = {
  checkins: 'flame',
  distinct_venues: 'map',
  events: 'musical-notes',
};

// A newer server may send a kind that this version has no icon or words for.
export const challengeIcon = (kind: ChallengeKind) => icons[kind] ?? 'trophy';

export const describeGoal = ({ kind, target, venueName }: Challenge) =>
  challengeKinds.includes(kind)
    ? i18n.t(`points.challenges.${venueName ? 'atVenue' : 'anywhere'}.${kind}`, {
        count: target,
        venue: venueName,
      })
    : venueName;

/** A challenge that ends as the day turns runs "until" the night before; any other end shows its time. */
export function describeEnd({ localEndsAt }: Challenge) {
  if (!localEndsAt) return undefined;
  const [date, time] = [dateOf(localEndsAt), timeOf(localEndsAt)];
  return i18n.t('points.challenges.until', {
    date:
      time === DAY_TURNS_AT
        ? formatDate(shiftDate(date, -1), 'dayMonth')
        : `${formatDate(date, 'dayMonth')}, ${time}`,
  });
}
