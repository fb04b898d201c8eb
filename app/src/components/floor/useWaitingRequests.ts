import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { beats } from '../../services/api';
import { useGetTonightQuery, useListBookingsInfiniteQuery } from '../../services/api/floor';

/** The unanswered requests and tonight's figures, both kept current while the screen is in front. */
export function useWaitingRequests() {
  const { id } = useManagedVenue();
  const tonight = useGetTonightQuery({ id });
  const requests = useListBookingsInfiniteQuery({ id, status: 'pending' });
  useRefreshInView(() => [tonight.refetch(), requests.refetch()], beats.live);
  return { tonight, requests };
}
