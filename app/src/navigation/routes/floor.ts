import { DayBookScreen } from '../../screens/floor/DayBookScreen';
import { NewBookingScreen } from '../../screens/floor/NewBookingScreen';
import { RequestsScreen } from '../../screens/floor/RequestsScreen';
import { TonightScreen } from '../../screens/floor/TonightScreen';
import type { RouteTable } from '../routeTable';

export type FloorParams = {
  Tonight: { venueId?: string } | undefined;
  Requests: { venueId?: string } | undefined;
  DayBook: { venueId?: string; date?: string } | undefined;
  NewBooking: { date?: string } | undefined;
};

export const floorRoutes: RouteTable<FloorParams> = {
  Tonight: { path: 'manage', component: TonightScreen, access: 'staff' },
  Requests: { path: 'manage/requests', component: RequestsScreen, access: 'staff' },
  DayBook: { path: 'manage/day-book', component: DayBookScreen, access: 'staff' },
  NewBooking: { path: 'manage/new-booking', component: NewBookingScreen, access: 'staff' },
};
