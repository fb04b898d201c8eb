import { NotFoundScreen } from '../../screens/shell/NotFoundScreen';
import type { RouteTable } from '../routeTable';

export type DiscoverParams = {
  Discover: undefined;
  Venue: { id: string };
  Favourites: undefined;
};

export const discoverRoutes: RouteTable<DiscoverParams> = {
  Discover: { path: '', component: NotFoundScreen },
  Venue: { path: 'venues/:id', component: NotFoundScreen },
  Favourites: { path: 'favourites', component: NotFoundScreen, access: 'signedIn' },
};
