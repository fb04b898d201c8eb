import { useTranslation } from 'react-i18next';
import { DoorNames } from '../../components/events/DoorNames';
import { QueryView } from '../../components/query';
import { IconButton, Screen } from '../../components/ui';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import type { ScreenProps } from '../../navigation/types';
import { beats } from '../../services/api';
import { useGetDoorListQuery } from '../../services/api/events';
import { formatDate } from '../../utils/format';

export function DoorListScreen({ route, navigation }: ScreenProps<'DoorList'>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const query = useGetDoorListQuery({ id: eventId });
  useRefreshInView(query.refetch, beats.live);
  const title = t('events.door.title');
  const qr = (
    <IconButton
      icon="qr-code-outline"
      label={t('events.manage.qr')}
      onPress={() => navigation.navigate('EventQr', { eventId })}
    />
  );

  return (
    <QueryView query={query} screen={{ title }}>
      {({ event, items }) => (
        <Screen
          title={title}
          subtitle={`${event.cancelled ? t('events.status.cancelled') : formatDate(event.date)} · ${event.name}`}
          actions={!event.cancelled && qr}
        >
          <DoorNames event={event} entries={items} />
        </Screen>
      )}
    </QueryView>
  );
}
