import { openTab } from '../navigation/actions';
import { useMe } from './useMe';
import { usePreferences } from './usePreferences';

/** Where the person works, and the ways between the guest's side and a venue's. */
export function useVenueMode() {
  const [, change] = usePreferences();
  return {
    venues: useMe()?.venues ?? [],
    enter: (venueId?: string, tab: 'Tonight' | 'MyVenue' = 'Tonight') => openTab(tab, { venueId }),
    leave: () => openTab('Discover'),
    switchTo: (managedVenueId: string) => change({ managedVenueId }),
  };
}
