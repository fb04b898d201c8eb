import { skipToken } from '@reduxjs/toolkit/query/react';
import { usePreferences } from '../../hooks/usePreferences';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { beats } from '../../services/api';
import { useGetTonightQuery } from '../../services/api/floor';

/** How many requests wait, for the tab bar, so that a host sees them from any of the venue's tabs. */
export function useRequestsBadge(shown: boolean) {
  const [{ managedVenueId: id }] = usePreferences();
  const tonight = useGetTonightQuery(shown && id ? { id } : skipToken);
  useRefreshInView(() => tonight.isUninitialized || tonight.refetch(), beats.badge);
  return tonight.currentData?.waitingRequests || undefined;
}
