import type { User } from '@partiu/contract';
import { createContext, use } from 'react';
import { openTab } from '../navigation/actions';
import { useMe } from './useMe';
import { usePreferences } from './usePreferences';

export const ManagedVenueContext = createContext<User['venues'][number] | null>(null);

/** The venue that the venue-side screens are working on. */
export function useManagedVenue() {
  const venue = use(ManagedVenueContext);
  if (!venue) throw new Error('useManagedVenue works only on a route for staff or the owner.');
  return venue;
}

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
