import { ChallengesScreen } from '../../screens/points/ChallengesScreen';
import { CheckInScreen } from '../../screens/points/CheckInScreen';
import { ConfirmCodeScreen } from '../../screens/points/ConfirmCodeScreen';
import { EventQrScreen } from '../../screens/points/EventQrScreen';
import { ManageChallengesScreen } from '../../screens/points/ManageChallengesScreen';
import { ManageRewardsScreen } from '../../screens/points/ManageRewardsScreen';
import { NewChallengeScreen } from '../../screens/points/NewChallengeScreen';
import { PointsHistoryScreen } from '../../screens/points/PointsHistoryScreen';
import { RedemptionScreen } from '../../screens/points/RedemptionScreen';
import { RedemptionsScreen } from '../../screens/points/RedemptionsScreen';
import { RewardEditorScreen } from '../../screens/points/RewardEditorScreen';
import { RewardsScreen } from '../../screens/points/RewardsScreen';
import { VenueQrScreen } from '../../screens/points/VenueQrScreen';
import type { RouteTable } from '../routeTable';

export type PointsParams = {
  CheckIn: undefined;
  Rewards: undefined;
  Challenges: undefined;
  PointsHistory: undefined;
  Redemptions: undefined;
  Redemption: { id: string };
  VenueQr: undefined;
  EventQr: { eventId: string };
  ManageChallenges: undefined;
  NewChallenge: undefined;
  ManageRewards: undefined;
  RewardEditor: { id?: string } | undefined;
  ConfirmCode: undefined;
};

export const pointsRoutes: RouteTable<PointsParams> = {
  CheckIn: { path: 'check-in', component: CheckInScreen },
  Rewards: { path: 'rewards', component: RewardsScreen },
  Challenges: { path: 'challenges', component: ChallengesScreen, access: 'signedIn' },
  PointsHistory: { path: 'points', component: PointsHistoryScreen, access: 'signedIn' },
  Redemptions: { path: 'redemptions', component: RedemptionsScreen, access: 'signedIn' },
  Redemption: { path: 'redemptions/:id', component: RedemptionScreen, access: 'signedIn' },
  VenueQr: { path: 'manage/qr', component: VenueQrScreen, access: 'staff' },
  EventQr: { path: 'manage/events/:eventId/qr', component: EventQrScreen, access: 'staff' },
  ManageChallenges: {
    path: 'manage/challenges',
    component: ManageChallengesScreen,
    access: 'owner',
  },
  NewChallenge: { path: 'manage/challenges/new', component: NewChallengeScreen, access: 'owner' },
  ManageRewards: { path: 'manage/rewards', component: ManageRewardsScreen, access: 'owner' },
  RewardEditor: { path: 'manage/rewards/edit', component: RewardEditorScreen, access: 'owner' },
  ConfirmCode: { path: 'manage/confirm-code', component: ConfirmCodeScreen, access: 'staff' },
};
