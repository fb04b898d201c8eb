import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/query';
import { ReserveForm } from '../../components/reservations/ReserveForm';
import { useTableChoice } from '../../components/reservations/useTableChoice';
import type { ScreenProps } from '../../navigation/types';
import { useGetVenueQuery } from '../../services/api/venues';

export function ReserveScreen({ route }: ScreenProps<'Reserve'>) {
  const { t } = useTranslation();
  const query = useGetVenueQuery({ id: route.params.venueId });
  const choice = useTableChoice(route.params, query.currentData);
  return (
    <QueryView query={query} screen={{ title: t('reservations.form.title') }}>
      {(venue) => <ReserveForm venue={venue} choice={choice} />}
    </QueryView>
  );
}
