import type { RouteTable } from '../routeTable';
import { accountRoutes, type AccountParams } from './account';
import { addressesRoutes, type AddressesParams } from './addresses';
import { discoverRoutes, type DiscoverParams } from './discover';
import { eventsRoutes, type EventsParams } from './events';
import { floorRoutes, type FloorParams } from './floor';
import { pointsRoutes, type PointsParams } from './points';
import { reservationsRoutes, type ReservationsParams } from './reservations';
import { shellRoutes, type ShellParams } from './shell';
import { venuesRoutes, type VenuesParams } from './venues';

export type ScreenParams = AccountParams &
  AddressesParams &
  DiscoverParams &
  EventsParams &
  FloorParams &
  PointsParams &
  ReservationsParams &
  ShellParams &
  VenuesParams;

export const routes: RouteTable<ScreenParams> = {
  ...accountRoutes,
  ...addressesRoutes,
  ...discoverRoutes,
  ...eventsRoutes,
  ...floorRoutes,
  ...pointsRoutes,
  ...reservationsRoutes,
  ...shellRoutes,
  ...venuesRoutes,
};
