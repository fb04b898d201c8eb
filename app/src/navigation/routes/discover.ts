import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';
import { FavouritesScreen } from '../../screens/discover/FavouritesScreen';
import { VenueScreen } from '../../screens/discover/VenueScreen';
import type { RouteTable } from '../routeTable';

export type DiscoverParams = {
  Discover: undefined;
  Venue: { id: string };
  Favourites: undefined;
};

export const discoverRoutes: RouteTable<DiscoverParams> = {
  Discover: { path: '', component: DiscoverScreen },
  Venue: { path: 'venues/:id', component: VenueScreen },
  Favourites: { path: 'favourites', component: FavouritesScreen, access: 'signedIn' },
};
