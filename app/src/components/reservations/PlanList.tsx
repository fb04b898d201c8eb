import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { openTab } from '../../navigation/actions';
import { useListWaitlistQuery } from '../../services/api/reservations';
import { space } from '../../utils/theme';
import { ListTicket } from '../events/ListTicket';
import { PagedList, usePullToRefresh } from '../query';
import { EmptyState, SkeletonList } from '../ui';
import { ReservationTicket } from './ReservationTicket';
import { useAwaitAnswer } from './useAwaitAnswer';
import { usePlans } from './usePlans';
import { WaitingPanel } from './WaitingPanel';

export function PlanList({ when }: { when: 'upcoming' | 'past' }) {
  const { t } = useTranslation();
  const now = useNow();
  const plans = usePlans(when);
  const waits = useListWaitlistQuery();
  const waiting = (when === 'upcoming' && waits.currentData?.items) || [];

  const tables = plans.currentData?.pages[0]?.items.filter((plan) => 'slot' in plan);
  useAwaitAnswer(tables, plans, waits);

  return (
    <PagedList
      query={plans}
      {...usePullToRefresh(plans, waits)}
      getItemType={(plan) => ('slot' in plan ? 'table' : 'list')}
      renderItem={({ item }) =>
        'slot' in item ? (
          <ReservationTicket reservation={item} now={now} inList />
        ) : (
          <ListTicket event={item} />
        )
      }
      ListHeaderComponent={waiting.length > 0 ? <WaitingPanel entries={waiting} /> : null}
      ListHeaderComponentStyle={styles.header}
      skeleton={<SkeletonList shape="ticket" />}
      empty={
        <EmptyState
          icon="ticket"
          title={t(`reservations.list.empty.${when}.title`)}
          message={t(`reservations.list.empty.${when}.message`)}
          action={{ title: t('reservations.list.findPlace'), onPress: () => openTab('Discover') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.lg } });
