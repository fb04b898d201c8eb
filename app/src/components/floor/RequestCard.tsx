import type { Booking } from '@partiu/contract';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatDate, formatDay } from '../../utils/format';
import { AfterMidnightNote } from '../reservations/AfterMidnightNote';
import { Badge, Card, Notice, Row, Text } from '../ui';
import { AnswerButtons } from './AnswerButtons';
import { GuestSummary } from './GuestSummary';

interface Props {
  booking: Booking;
  today?: string;
  ignoresTaps: boolean;
}

export function RequestCard({ booking, today, ignoresTaps }: Props) {
  const now = useNow();
  const { id, date, slot, note, createdAt } = booking;
  return (
    <Card testID="request" style={ignoresTaps && styles.untouchable}>
      <Row wrap justify="space-between">
        <Badge
          icon="time"
          tone={date === today ? 'warning' : 'brand'}
          title={`${today ? formatDay(date, today) : formatDate(date)} · ${slot}`}
        />
        <Text variant="caption" tone="quiet">
          {formatAge(createdAt, now)}
        </Text>
      </Row>
      <GuestSummary booking={booking} />
      <AfterMidnightNote date={date} slot={slot} />
      {!!note && <Notice tone="neutral" icon="chatbubble-ellipses-outline" message={note} />}
      {/* The list reuses cards, and a reason typed for one guest must never go to the next. */}
      <AnswerButtons key={id} booking={booking} />
    </Card>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
