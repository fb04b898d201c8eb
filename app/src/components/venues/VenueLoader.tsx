import type { Venue } from '@partiu/contract';
import type { ReactNode } from 'react';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useGetVenueQuery } from '../../services/api/venues';
import { QueryView } from '../query';

interface Props {
  title: string;
  children: (venue: Venue) => ReactNode;
}

/** Stands in for an editor's whole screen until the managed venue has loaded. */
export function VenueLoader({ title, children }: Props) {
  const query = useGetVenueQuery({ id: useManagedVenue().id });
  return (
    <QueryView query={query} screen={{ title }}>
      {children}
    </QueryView>
  );
}
