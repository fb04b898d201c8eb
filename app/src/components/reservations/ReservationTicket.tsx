import {
  canCancel,
  localStartOf,
  reservationStatusAt,
  venueToday,
  type Reservation,
} from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../utils/format';
import { photoUri } from '../../utils/photoUri';
import { radius, space } from '../../utils/theme';
import { isLargeText, Photo, Row, Stack, Text, Ticket } from '../ui';
import { AfterMidnightNote } from './AfterMidnightNote';
import { CancelButton } from './CancelButton';
import { StatusBadge } from './StatusBadge';
import { ticketFooter } from './ticketFooter';

interface Props {
  reservation: Reservation;
  now: Date;
  /** In a list, it opens the reservation and carries its own Cancel. */
  inList?: boolean;
}

export function ReservationTicket({ reservation, now, inList }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, venue, date, slot, startsAt, partySize } = reservation;
  const status = reservationStatusAt(reservation, now);
  const today = venueToday({ startsAt, localStartsAt: localStartOf(date, slot) }, now);
  const when = `${formatDay(date, today)} · ${slot}`;
  const press = inList
    ? {
        label: `${venue.name}, ${when}, ${t([`reservations.status.${status}`, 'reservations.status.unknown'])}`,
        onPress: () => navigation.navigate('Reservation', { id }),
      }
    : {};

  const stub = (
    <>
      <Row justify="space-between" wrap>
        <Stack gap="none" style={styles.when}>
          <Text variant="subheading">{when}</Text>
          <Text variant="caption" tone="secondary">
            {t('reservations.people', { count: partySize })}
          </Text>
        </Stack>
        {inList && canCancel(reservation, now) && (
          <CancelButton
            key={id}
            reservation={reservation}
            title={t('common.cancel')}
            size="sm"
            style={styles.cancel}
          />
        )}
      </Row>
      <AfterMidnightNote date={date} slot={slot} />
    </>
  );

  return (
    <Ticket {...press} stub={stub} footer={ticketFooter(reservation, now)}>
      <Row gap="sm">
        {!isLargeText() && (
          <Photo
            uri={venue.photo && photoUri(venue.photo, 'thumb')}
            icon="restaurant"
            style={styles.photo}
          />
        )}
        <Stack flex gap="xxs" align="flex-start">
          <Text variant="subheading" numberOfLines={inList ? 2 : undefined}>
            {venue.name}
          </Text>
          <StatusBadge status={status} />
        </Stack>
      </Row>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radius.md },
  when: { flexShrink: 1 },
  cancel: { marginRight: -space.sm },
});
