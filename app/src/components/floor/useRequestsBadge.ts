import { skipToken } from '@reduxjs/toolkit/query/react';
import { usePreferences } from '../../hooks/usePreferences';
import { FLOOR_BEAT_MS, useGetTonightQuery } from '../../services/api/floor';

/** How many requests wait, for the tab bar, so that a host sees them from any of the venue's tabs. */
export function useRequestsBadge(shown: boolean) {
  const [{ managedVenueId: id }] = usePreferences();
  const { currentData } = useGetTonightQuery(shown && id ? { id } : skipToken, {
    pollingInterval: 3 * FLOOR_BEAT_MS,
    skipPollingIfUnfocused: true,
  });
  return currentData?.waitingRequests || undefined;
}
