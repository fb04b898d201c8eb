import { MenuEditorScreen } from '../../screens/venues/MenuEditorScreen';
import { MenuItemEditorScreen } from '../../screens/venues/MenuItemEditorScreen';
import { MenuSectionEditorScreen } from '../../screens/venues/MenuSectionEditorScreen';
import { MyVenueScreen } from '../../screens/venues/MyVenueScreen';
import { NewVenueScreen } from '../../screens/venues/NewVenueScreen';
import { StaffScreen } from '../../screens/venues/StaffScreen';
import { VenueAddressScreen } from '../../screens/venues/VenueAddressScreen';
import { VenueClosedDatesScreen } from '../../screens/venues/VenueClosedDatesScreen';
import { VenueHoursScreen } from '../../screens/venues/VenueHoursScreen';
import { VenuePhotosScreen } from '../../screens/venues/VenuePhotosScreen';
import { VenueProfileScreen } from '../../screens/venues/VenueProfileScreen';
import { VenueTablesScreen } from '../../screens/venues/VenueTablesScreen';
import type { RouteTable } from '../routeTable';

export type VenuesParams = {
  MyVenue: { venueId?: string } | undefined;
  NewVenue: undefined;
  VenueProfile: undefined;
  VenuePhotos: undefined;
  VenueAddress: undefined;
  VenueHours: undefined;
  VenueTables: undefined;
  VenueClosedDates: undefined;
  MenuEditor: undefined;
  MenuSectionEditor: { id?: string } | undefined;
  MenuItemEditor: { id?: string; sectionId?: string } | undefined;
  Staff: undefined;
};

export const venuesRoutes: RouteTable<VenuesParams> = {
  MyVenue: { path: 'manage/venue', component: MyVenueScreen, access: 'staff' },
  NewVenue: { path: 'new-venue', component: NewVenueScreen, access: 'signedIn' },
  VenueProfile: { path: 'manage/profile', component: VenueProfileScreen, access: 'owner' },
  VenuePhotos: { path: 'manage/photos', component: VenuePhotosScreen, access: 'owner' },
  VenueAddress: { path: 'manage/address', component: VenueAddressScreen, access: 'owner' },
  VenueHours: { path: 'manage/hours', component: VenueHoursScreen, access: 'owner' },
  VenueTables: { path: 'manage/tables', component: VenueTablesScreen, access: 'owner' },
  VenueClosedDates: {
    path: 'manage/closed-dates',
    component: VenueClosedDatesScreen,
    access: 'owner',
  },
  MenuEditor: { path: 'manage/menu', component: MenuEditorScreen, access: 'owner' },
  MenuSectionEditor: {
    path: 'manage/menu/section',
    component: MenuSectionEditorScreen,
    access: 'owner',
  },
  MenuItemEditor: { path: 'manage/menu/item', component: MenuItemEditorScreen, access: 'owner' },
  Staff: { path: 'manage/staff', component: StaffScreen, access: 'owner' },
};
