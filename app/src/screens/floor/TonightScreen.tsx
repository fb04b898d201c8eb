import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { CrowdButtons } from '../../components/crowd/CrowdButtons';
import { NextRequests } from '../../components/floor/NextRequests';
import { NightCard } from '../../components/floor/NightCard';
import { TonightsEvents } from '../../components/floor/TonightsEvents';
import { useWaitingRequests } from '../../components/floor/useWaitingRequests';
import { WeeksChart } from '../../components/floor/WeeksChart';
import { Bell } from '../../components/notifications/Bell';
import { QueryView, usePullToRefresh } from '../../components/query';
import { IconButton, Notice, Screen, Skeleton } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { openTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { itemsOf } from '../../services/api';
import { useListWeekFiguresQuery } from '../../services/api/floor';
import { useGetVenueQuery } from '../../services/api/venues';
import { radius } from '../../utils/theme';

export function TonightScreen({ navigation }: ScreenProps<'Tonight'>) {
  const { t } = useTranslation();
  const { id, name, role } = useManagedVenue();
  const { tonight, requests } = useWaitingRequests();
  const weeks = useListWeekFiguresQuery(role === 'owner' ? { id } : skipToken);
  const unpublished = useGetVenueQuery({ id }).currentData?.published === false;
  const night = tonight.currentData;

  return (
    <Screen
      scroll
      large
      background="wash"
      title={t('common.tabs.Tonight')}
      subtitle={name}
      actions={
        <>
          <Bell />
          <IconButton
            icon="person-outline"
            label={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
        </>
      }
      {...usePullToRefresh(tonight, requests, weeks)}
    >
      {unpublished && role === 'owner' && (
        <Notice
          tone="warning"
          message={t('floor.tonight.unpublished')}
          action={{ title: t('floor.tonight.publish'), onPress: () => openTab('MyVenue') }}
        />
      )}
      <QueryView query={tonight} skeleton={<Skeleton height={172} radius={radius.lg} />}>
        {(figures) => <NightCard tonight={figures} />}
      </QueryView>
      <CrowdButtons />
      {night && <TonightsEvents events={night.events} />}
      {night && <NextRequests night={night} requests={itemsOf(requests.currentData)} />}
      {night && role === 'owner' && (
        <QueryView query={weeks} skeleton={<Skeleton height={220} radius={radius.lg} />}>
          {({ items }) => <WeeksChart weeks={items} />}
        </QueryView>
      )}
    </Screen>
  );
}
