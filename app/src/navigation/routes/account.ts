import { AccountScreen } from '../../screens/account/AccountScreen';
import { BlockedAuthorsScreen } from '../../screens/account/BlockedAuthorsScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { NotificationsScreen } from '../../screens/account/NotificationsScreen';
import { ManageReviewsScreen } from '../../screens/reviews/ManageReviewsScreen';
import { ReviewFormScreen } from '../../screens/reviews/ReviewFormScreen';
import { ReviewReplyScreen } from '../../screens/reviews/ReviewReplyScreen';
import type { RouteTable } from '../routeTable';

export type AccountParams = {
  Account: undefined;
  EditProfile: undefined;
  Notifications: undefined;
  BlockedAuthors: undefined;
  ReviewForm: { venueId: string };
  ManageReviews: undefined;
  ReviewReply: { id: string };
};

export const accountRoutes: RouteTable<AccountParams> = {
  Account: { path: 'account', component: AccountScreen },
  EditProfile: { path: 'account/profile', component: EditProfileScreen, access: 'signedIn' },
  Notifications: { path: 'notifications', component: NotificationsScreen, access: 'signedIn' },
  BlockedAuthors: { path: 'account/blocked', component: BlockedAuthorsScreen, access: 'signedIn' },
  ReviewForm: { path: 'venues/:venueId/review', component: ReviewFormScreen, access: 'signedIn' },
  ManageReviews: { path: 'manage/reviews', component: ManageReviewsScreen, access: 'staff' },
  ReviewReply: { path: 'manage/reviews/:id', component: ReviewReplyScreen, access: 'owner' },
};
