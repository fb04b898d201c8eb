import { NotFoundScreen } from '../../screens/shell/NotFoundScreen';
import type { RouteTable } from '../routeTable';

export type AddressesParams = {
  Addresses: undefined;
  AddressForm: { id?: string } | undefined;
};

export const addressesRoutes: RouteTable<AddressesParams> = {
  Addresses: { path: 'addresses', component: NotFoundScreen, access: 'signedIn' },
  AddressForm: { path: 'addresses/edit', component: NotFoundScreen, access: 'signedIn' },
};
