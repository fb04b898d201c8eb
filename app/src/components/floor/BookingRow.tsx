import { canMarkAttendance, type Booking } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../utils/theme';
import { Card, IconButton, Row, Text, Touchable } from '../ui';
import { BookingBadge } from './BookingBadge';
import type { Moment } from './bookRows';
import { guestName } from './guestName';
import { GuestSummary } from './GuestSummary';
import { useMarkAttendance } from './useMarkAttendance';

interface Props {
  booking: Booking;
  moment: Moment;
  onPress: () => void;
}

function ArrivalButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const mark = useMarkAttendance(booking.id);
  const marked = booking.attendance !== null;
  return (
    <IconButton
      icon={marked ? 'arrow-undo-outline' : 'checkmark'}
      variant={marked ? 'plain' : 'raised'}
      tone={marked ? 'quiet' : 'link'}
      label={`${t(marked ? 'floor.attendance.undo' : 'floor.attendance.markArrived')}: ${guestName(booking)}`}
      loading={mark.busy}
      onPress={() => void mark.run(marked ? null : 'arrived')}
    />
  );
}

export function BookingRow({ booking, moment, onPress }: Props) {
  const { t } = useTranslation();
  const { id, partySize, slot, note } = booking;
  return (
    <Card padding="sm" style={styles.card} testID="booking">
      <Row>
        <Touchable
          label={`${guestName(booking)}, ${t('reservations.people', { count: partySize })}, ${slot}`}
          onPress={onPress}
          style={styles.guest}
        >
          <GuestSummary booking={booking} badge={<BookingBadge booking={booking} />}>
            {!!note && (
              <Text variant="caption" numberOfLines={2}>
                “{note}”
              </Text>
            )}
          </GuestSummary>
        </Touchable>
        {canMarkAttendance(booking, 'arrived', moment) && (
          <ArrivalButton key={id} booking={booking} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.xs }, guest: { flex: 1 } });
