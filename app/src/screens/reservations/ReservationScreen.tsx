import { reservationStatusAt } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { QueryView, usePullToRefresh } from '../../components/query';
import { ReservationActions } from '../../components/reservations/ReservationActions';
import { ReservationDetails } from '../../components/reservations/ReservationDetails';
import { ReservationTicket } from '../../components/reservations/ReservationTicket';
import { useAwaitAnswer } from '../../components/reservations/useAwaitAnswer';
import { Notice, Screen, SkeletonList } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import { useReservation } from '../../services/api/reservations';

export function ReservationScreen({ route }: ScreenProps<'Reservation'>) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useReservation(route.params.id);
  const pull = usePullToRefresh(query);
  const title = t('reservations.ticket.title');
  useAwaitAnswer(query.currentData && [query.currentData], query);

  return (
    <QueryView
      query={query}
      screen={{ title }}
      skeleton={<SkeletonList shape="ticket" count={1} />}
    >
      {(reservation) => (
        <Screen
          scroll
          title={title}
          {...pull}
          footer={<ReservationActions reservation={reservation} now={now} />}
        >
          <ReservationTicket reservation={reservation} now={now} />
          {reservationStatusAt(reservation, now) === 'pending' && (
            <Notice icon="notifications" message={t('reservations.ticket.answerComing')} />
          )}
          {!!reservation.reason && reservation.cancelledBy !== 'guest' && (
            <Notice
              icon="chatbubble-ellipses"
              title={t('reservations.ticket.reason')}
              message={reservation.reason}
            />
          )}
          <ReservationDetails reservation={reservation} />
        </Screen>
      )}
    </QueryView>
  );
}
