import { timeOf, type Tonight } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel, PanelRow } from '../ui';

export function TonightsEvents({ events }: Pick<Tonight, 'events'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (events.length === 0) return null;
  return (
    <Panel title={t('floor.tonight.event')}>
      {events.map(({ id, name, localStartsAt, confirmedCount, capacity }) => (
        <PanelRow
          key={id}
          icon="musical-notes"
          title={name}
          subtitle={t('floor.tonight.onList', {
            time: timeOf(localStartsAt),
            names: capacity ? `${confirmedCount}/${capacity}` : confirmedCount,
          })}
          onPress={() => navigation.navigate('DoorList', { eventId: id })}
        />
      ))}
    </Panel>
  );
}
