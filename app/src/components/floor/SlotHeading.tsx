import type { DayBook } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout, space } from '../../utils/theme';
import { Badge, Row, Text } from '../ui';
import { isAhead, type BookSlot } from './bookRows';
import { CloseSlotsButton } from './CloseSlotsButton';

export function SlotHeading({ book, slot, now }: { book: DayBook; slot: BookSlot; now: Date }) {
  const { t } = useTranslation();
  const { booked, closed, offered } = slot;
  return (
    <Row style={styles.heading}>
      <Row flex wrap>
        <Text heading variant="heading">
          {slot.slot}
        </Text>
        <Badge
          size="sm"
          icon="restaurant"
          tone={booked >= book.slotCapacity ? 'warning' : 'neutral'}
          title={t('floor.book.load', { booked, capacity: book.slotCapacity })}
        />
        {closed && (
          <Badge size="sm" tone="danger" icon="lock-closed" title={t('floor.book.closed')} />
        )}
      </Row>
      {offered && isAhead(slot, now) && (
        <CloseSlotsButton key={slot.slot} date={book.date} slot={slot.slot} closed={closed} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: layout.target, marginVertical: space.xxs, marginRight: -space.sm },
});
