import { useTranslation } from 'react-i18next';
import { CodeTicket } from '../../components/points/rewards/CodeTicket';
import { PagedList } from '../../components/query';
import { EmptyState, Screen, SkeletonList } from '../../components/ui';
import { openTab } from '../../navigation/actions';
import { useListRedemptionsInfiniteQuery } from '../../services/api/points';

export function RedemptionsScreen() {
  const { t } = useTranslation();
  const codes = useListRedemptionsInfiniteQuery({});
  return (
    <Screen title={t('points.codes.title')}>
      <PagedList
        query={codes}
        skeleton={<SkeletonList shape="ticket" />}
        renderItem={({ item }) => <CodeTicket redemption={item} />}
        empty={
          <EmptyState
            icon="ticket"
            tone="points"
            title={t('points.codes.emptyTitle')}
            message={t('points.codes.emptyMessage')}
            action={{ title: t('points.codes.seeRewards'), onPress: () => openTab('Rewards') }}
          />
        }
      />
    </Screen>
  );
}
