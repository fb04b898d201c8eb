import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { useVenueMode } from '../../hooks/useVenueMode';
import { Panel, PanelRow } from '../ui';

export function ModePanel() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [{ mode }] = usePreferences();
  const { venues, enter, leave } = useVenueMode();
  const ownsOne = venues.some(({ role }) => role === 'owner');
  return (
    <Panel title={t('account.groups.venue')}>
      {mode === 'venue' && (
        <PanelRow
          icon="swap-horizontal"
          title={t('account.mode.guest')}
          subtitle={t('account.mode.guestHint')}
          onPress={leave}
        />
      )}
      {venues.map(({ id, name, role }) => (
        <PanelRow
          key={id}
          icon="storefront"
          tone="success"
          title={name}
          subtitle={t(`account.mode.${role}`, { defaultValue: '' })}
          onPress={() => enter(id)}
        />
      ))}
      <PanelRow
        icon={venues.length > 0 ? 'add' : 'storefront'}
        tone="success"
        title={t(ownsOne ? 'account.mode.another' : 'account.mode.first')}
        subtitle={ownsOne ? undefined : t('account.mode.firstHint')}
        onPress={() => navigate('NewVenue')}
      />
    </Panel>
  );
}
