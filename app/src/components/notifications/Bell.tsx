import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe, useSignedIn } from '../../hooks/useMe';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { beats } from '../../services/api';
import { useGetMeQuery } from '../../services/api/session';
import { IconButton } from '../ui';

function SignedInBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useMe()?.unreadNotifications ?? 0;
  useRefreshInView(useGetMeQuery().refetch, beats.news);
  return (
    <IconButton
      icon={count > 0 ? 'notifications' : 'notifications-outline'}
      dot={count > 0}
      label={
        count > 0 ? t('account.notifications.unread', { count }) : t('account.notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export const Bell = () => (useSignedIn() ? <SignedInBell /> : null);
