import { NotFoundScreen } from '../../screens/shell/NotFoundScreen';
import type { RouteTable } from '../routeTable';

export type AccountParams = {
  Account: undefined;
  Notifications: undefined;
  BlockedAuthors: undefined;
  ReviewForm: { venueId: string };
  ManageReviews: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  Account: { path: 'account', component: NotFoundScreen },
  Notifications: { path: 'notifications', component: NotFoundScreen, access: 'signedIn' },
  BlockedAuthors: { path: 'account/blocked', component: NotFoundScreen, access: 'signedIn' },
  ReviewForm: { path: 'venues/:venueId/review', component: NotFoundScreen, access: 'signedIn' },
  ManageReviews: { path: 'manage/reviews', component: NotFoundScreen, access: 'staff' },
};
