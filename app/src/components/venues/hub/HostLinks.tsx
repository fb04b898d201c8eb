import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel, PanelRow } from '../../ui';

export function HostLinks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Panel title={t('venues.hub.atTheDoor')}>
      <PanelRow
        icon="list"
        title={t('venues.hub.doorLists')}
        onPress={() => navigate('ManageEvents')}
      />
      <ConfirmCodeRow />
    </Panel>
  );
}

export function ConfirmCodeRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <PanelRow
      icon="ticket"
      tone="points"
      title={t('venues.hub.confirmCode')}
      onPress={() => navigate('ConfirmCode')}
    />
  );
}
