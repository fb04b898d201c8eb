import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { CrowdButtons } from '../../components/crowd/CrowdButtons';
import { QueryView, usePullToRefresh } from '../../components/query';
import { Notice, Panel, PanelRow, Screen, SkeletonList } from '../../components/ui';
import { HostLinks } from '../../components/venues/hub/HostLinks';
import { LeaveStaffRow } from '../../components/venues/hub/LeaveStaffRow';
import { OwnerLinks } from '../../components/venues/hub/OwnerLinks';
import { SetupGuide } from '../../components/venues/hub/SetupGuide';
import { UnpublishRow } from '../../components/venues/hub/UnpublishRow';
import { VenueCover } from '../../components/venues/hub/VenueCover';
import { VenueSwitcher } from '../../components/venues/hub/VenueSwitcher';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useVenueMode } from '../../hooks/useVenueMode';
import type { ScreenProps } from '../../navigation/types';
import { useGetMenuQuery, useGetVenueQuery } from '../../services/api/venues';

export function MyVenueScreen({ navigation }: ScreenProps<'MyVenue'>) {
  const { t } = useTranslation();
  const { id, role } = useManagedVenue();
  const { leave } = useVenueMode();
  const isOwner = role === 'owner';
  const query = useGetVenueQuery({ id });
  const menu = useGetMenuQuery(isOwner ? { id } : skipToken);
  const dishes = menu.currentData?.items.flatMap((section) => section.items).length;

  return (
    <Screen
      scroll
      large
      background="wash"
      title={t('common.tabs.MyVenue')}
      actions={<VenueSwitcher />}
      {...usePullToRefresh(query, menu)}
    >
      <QueryView query={query} skeleton={<SkeletonList shape="card" count={2} />}>
        {(venue) => (
          <>
            <VenueCover venue={venue} />
            {venue.suspended && <Notice tone="danger" message={t('venues.hub.suspended')} />}
            {isOwner && !venue.published && !venue.suspended && (
              <SetupGuide venue={venue} dishes={dishes} />
            )}
            <CrowdButtons />
            {isOwner ? <OwnerLinks venue={venue} dishes={dishes} /> : <HostLinks />}
          </>
        )}
      </QueryView>
      <Panel>
        <PanelRow icon="compass" title={t('venues.hub.guestMode')} onPress={leave} />
        <PanelRow
          icon="person"
          title={t('venues.hub.account')}
          onPress={() => navigation.navigate('Account')}
        />
        {isOwner ? query.currentData?.published && <UnpublishRow /> : <LeaveStaffRow />}
      </Panel>
    </Screen>
  );
}
