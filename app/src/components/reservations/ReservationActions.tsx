import { canCancel, isStillOn, type Reservation } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteSheet } from '../location/RouteSheet';
import { OfflineNote } from '../shell/OfflineNote';
import { Button, Stack } from '../ui';
import { CancelButton } from './CancelButton';

export function ReservationActions({ reservation, now }: { reservation: Reservation; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [routing, setRouting] = useState(false);
  const { venue, venueId, partySize } = reservation;

  if (!isStillOn(reservation, now))
    return (
      <Button
        size="lg"
        title={t('reservations.ticket.bookAgain')}
        onPress={() => navigation.navigate('Reserve', { venueId, partySize })}
      />
    );

  return (
    <Stack gap="xxs">
      <Button
        size="lg"
        icon="navigate"
        title={t('discover.route.action')}
        onPress={() => setRouting(true)}
      />
      {canCancel(reservation, now) && (
        <>
          <CancelButton reservation={reservation} title={t('reservations.cancel.action')} />
          <OfflineNote />
        </>
      )}
      <RouteSheet
        open={routing}
        onClose={() => setRouting(false)}
        to={venue}
        address={venue.address}
      />
    </Stack>
  );
}
