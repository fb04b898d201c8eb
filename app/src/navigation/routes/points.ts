import { NotFoundScreen } from '../../screens/shell/NotFoundScreen';
import type { RouteTable } from '../routeTable';

export type PointsParams = {
  CheckIn: undefined;
  Rewards: undefined;
  PointsHistory: undefined;
  Redemption: { id: string };
  VenueQr: undefined;
  EventQr: { eventId: string };
  ManageChallenges: undefined;
  ManageRewards: undefined;
  ConfirmCode: undefined;
};

export const pointsRoutes: RouteTable<PointsParams> = {
  CheckIn: { path: 'check-in', component: NotFoundScreen },
  Rewards: { path: 'rewards', component: NotFoundScreen },
  PointsHistory: { path: 'points', component: NotFoundScreen, access: 'signedIn' },
  Redemption: { path: 'redemptions/:id', component: NotFoundScreen, access: 'signedIn' },
  VenueQr: { path: 'manage/qr', component: NotFoundScreen, access: 'staff' },
  EventQr: { path: 'manage/events/:eventId/qr', component: NotFoundScreen, access: 'staff' },
  ManageChallenges: { path: 'manage/challenges', component: NotFoundScreen, access: 'staff' },
  ManageRewards: { path: 'manage/rewards', component: NotFoundScreen, access: 'staff' },
  ConfirmCode: { path: 'manage/confirm-code', component: NotFoundScreen, access: 'staff' },
};
