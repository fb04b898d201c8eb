import { useTranslation } from 'react-i18next';
import { RequestCard } from '../../components/floor/RequestCard';
import { useJustShifted } from '../../components/floor/useJustShifted';
import { useWaitingRequests } from '../../components/floor/useWaitingRequests';
import { PagedList } from '../../components/query';
import { EmptyState, Screen, SkeletonList } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { openTab } from '../../navigation/actions';
import { itemsOf } from '../../services/api';

export function RequestsScreen() {
  const { t } = useTranslation();
  const { name } = useManagedVenue();
  const { tonight, requests } = useWaitingRequests();
  const justShifted = useJustShifted(itemsOf(requests.currentData));
  return (
    <Screen large title={t('floor.requests.title')} subtitle={name}>
      <PagedList
        query={requests}
        skeleton={<SkeletonList shape="ticket" />}
        renderItem={({ item }) => (
          <RequestCard booking={item} today={tonight.currentData?.date} ignoresTaps={justShifted} />
        )}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('floor.requests.empty')}
            message={t('floor.requests.emptyMessage')}
            action={{ title: t('floor.tonight.openBook'), onPress: () => openTab('DayBook') }}
          />
        }
      />
    </Screen>
  );
}
