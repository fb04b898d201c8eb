import { AddressesScreen } from '../../screens/addresses/AddressesScreen';
import { AddressFormScreen } from '../../screens/addresses/AddressFormScreen';
import type { RouteTable } from '../routeTable';

export type AddressesParams = {
  Addresses: undefined;
  AddressForm: { id?: string } | undefined;
};

export const addressesRoutes: RouteTable<AddressesParams> = {
  Addresses: { path: 'addresses', component: AddressesScreen, access: 'signedIn' },
  AddressForm: { path: 'addresses/edit', component: AddressFormScreen, access: 'signedIn' },
};
