import { useTranslation } from 'react-i18next';
import { DoorQr, KEEP_TOPPED_UP } from '../../components/points/checkIn/DoorQr';
import { Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useGetEventQrQuery } from '../../services/api/points';

export function EventQrScreen({ route }: ScreenProps<'EventQr'>) {
  const { t } = useTranslation();
  const query = useGetEventQrQuery({ id: route.params.eventId }, KEEP_TOPPED_UP);
  return (
    <Screen
      scroll
      background="wash"
      title={t('points.qr.title')}
      subtitle={query.currentData?.name}
    >
      <DoorQr query={query} />
    </Screen>
  );
}
