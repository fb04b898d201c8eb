import { accountEndpoints, ownDataEndpoints } from './accounts';
import { addressEndpoints } from './addresses';
import { checkInEndpoints } from './checkIns';
import { discoverEndpoints } from './discover';
import { eventEndpoints } from './events';
import { floorEndpoints } from './floor';
import { menuEndpoints } from './menu';
import { moderationEndpoints } from './moderation';
import { notificationEndpoints } from './notifications';
import { reservationEndpoints } from './reservations';
import { reviewEndpoints } from './reviews';
import { rewardEndpoints } from './rewards';
import { tonightEndpoints } from './tonight';
import { venueEndpoints } from './venues';

export const endpoints = {
  ...accountEndpoints,
  ...addressEndpoints,
  ...checkInEndpoints,
  ...discoverEndpoints,
  ...eventEndpoints,
  ...floorEndpoints,
  ...menuEndpoints,
  ...moderationEndpoints,
  ...notificationEndpoints,
  ...ownDataEndpoints,
  ...reservationEndpoints,
  ...reviewEndpoints,
  ...rewardEndpoints,
  ...tonightEndpoints,
  ...venueEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
