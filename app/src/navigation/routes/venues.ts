import { NotFoundScreen } from '../../screens/shell/NotFoundScreen';
import type { RouteTable } from '../routeTable';

export type VenuesParams = {
  MyVenue: { venueId?: string } | undefined;
  NewVenue: undefined;
  MenuEditor: undefined;
  Staff: undefined;
};

export const venuesRoutes: RouteTable<VenuesParams> = {
  MyVenue: { path: 'manage/venue', component: NotFoundScreen, access: 'staff' },
  NewVenue: { path: 'new-venue', component: NotFoundScreen, access: 'signedIn' },
  MenuEditor: { path: 'manage/menu', component: NotFoundScreen, access: 'staff' },
  Staff: { path: 'manage/staff', component: NotFoundScreen, access: 'staff' },
};
