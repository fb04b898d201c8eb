import type { User } from '@partiu/contract';
import { createContext, use } from 'react';

export const ManagedVenueContext = createContext<User['venues'][number] | null>(null);

/** The venue that the venue-side screens are working on. */
export function useManagedVenue() {
  const venue = use(ManagedVenueContext);
  if (!venue) throw new Error('useManagedVenue works only on a route for staff or the owner.');
  return venue;
}
