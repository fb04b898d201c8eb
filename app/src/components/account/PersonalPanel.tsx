import type { User } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { Panel, PanelRow } from '../ui';

export function PersonalPanel({ me }: { me: User }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = me.unreadNotifications;
  const unread = count > 0 && {
    value: formatNumber(count),
    label: t('account.notifications.unread', { count }),
  };
  return (
    <Panel title={t('account.groups.mine')}>
      <PanelRow
        icon="person"
        title={t('account.profile.title')}
        subtitle={t('account.profile.summary')}
        onPress={() => navigate('EditProfile')}
      />
      <PanelRow
        icon="location"
        title={t('account.addresses')}
        subtitle={me.activeAddress?.label}
        onPress={() => navigate('Addresses')}
      />
      <PanelRow
        icon="heart"
        title={t('account.favourites')}
        onPress={() => navigate('Favourites')}
      />
      <PanelRow
        icon="notifications"
        title={t('account.notifications.title')}
        {...unread}
        onPress={() => navigate('Notifications')}
      />
    </Panel>
  );
}
