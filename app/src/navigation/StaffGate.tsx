import type { User } from '@partiu/contract';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../components/query';
import { useToast } from '../components/ui';
import { ManagedVenueContext } from '../hooks/useManagedVenue';
import { useMe } from '../hooks/useMe';
import { usePreferences } from '../hooks/usePreferences';
import { useGetMeQuery } from '../services/api/session';
import { openTab } from './actions';

type VenueParam = Record<string, { venueId?: string } | undefined>;

/** Gives a venue-side screen its venue: the one that a link names, or else the one last chosen. */
export function StaffGate({ children }: { children: ReactNode }) {
  const navigation = useNavigation<NavigationProp<VenueParam>>();
  const linkedId = useRoute<RouteProp<VenueParam>>().params?.venueId;
  const [{ managedVenueId }, change] = usePreferences();
  const wantedId = linkedId ?? managedVenueId;
  const venue = findVenue(useMe(), wantedId);

  const venueId = venue?.id;
  useEffect(() => {
    if (!venueId) return;
    change({ managedVenueId: venueId });
    // Left in place, the link's venue would undo a later switch.
    if (linkedId) navigation.setParams({ venueId: undefined });
  }, [venueId, linkedId, change, navigation]);

  if (!venue) return <MembershipCheck wantedId={wantedId} />;
  return (
    <ManagedVenueContext key={venue.id} value={venue}>
      {children}
    </ManagedVenueContext>
  );
}

const findVenue = (user: User | null | undefined, id: string | null) =>
  user?.venues.find((venue) => id === null || venue.id === id);

/** The remembered account may be older than an invitation, so the server has the last word. */
function MembershipCheck({ wantedId }: { wantedId: string | null }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [, change] = usePreferences();
  const query = useGetMeQuery();
  const [askedAt] = useState(Date.now);
  const isOut =
    (query.fulfilledTimeStamp ?? 0) > askedAt &&
    !query.isFetching &&
    !findVenue(query.data, wantedId);

  const leave = useEffectEvent(() => {
    toast.info(t('common.notStaff'));
    openTab('Discover');
    change({ managedVenueId: null });
  });
  useEffect(() => {
    if (isOut) leave();
  }, [isOut]);

  return (
    <QueryView screen={{}} query={{ ...query, currentData: undefined }}>
      {() => null}
    </QueryView>
  );
}
