import { NotFoundScreen } from '../../screens/shell/NotFoundScreen';
import type { RouteTable } from '../routeTable';

export type FloorParams = {
  Tonight: { venueId?: string } | undefined;
  Requests: { venueId?: string } | undefined;
  DayBook: { venueId?: string; date?: string } | undefined;
};

export const floorRoutes: RouteTable<FloorParams> = {
  Tonight: { path: 'manage', component: NotFoundScreen, access: 'staff' },
  Requests: { path: 'manage/requests', component: NotFoundScreen, access: 'staff' },
  DayBook: { path: 'manage/day-book', component: NotFoundScreen, access: 'staff' },
};
