import type { Notification } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useReadOnOpen } from '../../components/notifications/useReadOnOpen';
import { PagedList } from '../../components/query';
import { EmptyState, Screen } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { beats } from '../../services/api';
import { useListNotificationsInfiniteQuery } from '../../services/api/account';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useListNotificationsInfiniteQuery();
  const isNew = useReadOnOpen(query);
  useRefreshInView(query.refetch, beats.news);
  return (
    <Screen title={t('account.notifications.title')}>
      <PagedList<Notification>
        query={query}
        renderItem={({ item, index }) => (
          <NotificationRow notification={item} isNew={isNew(item, index)} now={now} />
        )}
        empty={
          <EmptyState
            icon="notifications"
            title={t('account.notifications.empty')}
            message={t('account.notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
