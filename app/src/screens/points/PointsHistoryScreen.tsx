import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BalanceCard } from '../../components/points/BalanceCard';
import { LedgerRow } from '../../components/points/LedgerRow';
import { PagedList } from '../../components/query';
import { EmptyState, Screen } from '../../components/ui';
import { openTab } from '../../navigation/actions';
import { useListLedgerInfiniteQuery } from '../../services/api/points';
import { space } from '../../utils/theme';

export function PointsHistoryScreen() {
  const { t } = useTranslation();
  const ledger = useListLedgerInfiniteQuery({});
  return (
    <Screen title={t('points.history.title')}>
      <PagedList
        query={ledger}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ListHeaderComponent={<BalanceCard />}
        ListHeaderComponentStyle={styles.header}
        empty={
          <EmptyState
            icon="sparkles"
            tone="points"
            title={t('points.history.emptyTitle')}
            message={t('points.history.emptyMessage')}
            action={{ title: t('points.history.checkIn'), onPress: () => openTab('CheckIn') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.xl } });
