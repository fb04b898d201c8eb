import { useTranslation } from 'react-i18next';
import { DoorQr, KEEP_TOPPED_UP } from '../../components/points/checkIn/DoorQr';
import { Screen } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useGetVenueQrQuery } from '../../services/api/points';

export function VenueQrScreen() {
  const { t } = useTranslation();
  const { id, name } = useManagedVenue();
  const query = useGetVenueQrQuery({ id }, KEEP_TOPPED_UP);
  return (
    <Screen scroll large background="wash" title={t('points.qr.title')} subtitle={name}>
      <DoorQr query={query} />
    </Screen>
  );
}
