import type { Booking, DayBook } from '@partiu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/format';
import { searchWords } from '../../utils/nameSearch';
import { space } from '../../utils/theme';
import { dataToShow, QueryView, usePullToRefresh, type Query } from '../query';
import {
  Button,
  EmptyState,
  List,
  Row,
  SearchField,
  SegmentedTabs,
  Sheet,
  Stack,
  useListPadding,
} from '../ui';
import { BookingDetails } from './BookingDetails';
import { BookingRow } from './BookingRow';
import { bookFilters, bookRows, isAhead, type BookFilter, type BookSlot } from './bookRows';
import { CloseSlotsButton } from './CloseSlotsButton';
import { SlotHeading } from './SlotHeading';

const filters = Object.keys(bookFilters) as BookFilter[];
const isBooking = (row: Booking | BookSlot) => 'id' in row;

export function BookList({ query, dayPicker }: { query: Query<DayBook>; dayPicker: ReactNode }) {
  const { t } = useTranslation();
  const now = useNow();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<BookFilter>('all');
  const [withEarlier, setWithEarlier] = useState(false);
  const [sheet, setSheet] = useState({ id: '', open: false });
  const closeSheet = () => setSheet((current) => ({ ...current, open: false }));

  const book = dataToShow(query);
  const words = searchWords(search);
  const view = book && bookRows(book, { words, filter, withEarlier, now });
  const slotsLeft = book?.slots.filter((slot) => slot.offered && isAhead(slot, now)) ?? [];
  const opened = book?.items.find(({ id }) => id === sheet.id);

  const header = (
    <Stack>
      {dayPicker}
      <SearchField label={t('floor.book.search')} value={search} onChangeText={setSearch} />
      {book && words.length === 0 && (
        <>
          <SegmentedTabs
            options={filters.map((value) => ({ value, title: t(`floor.book.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <Row
            wrap
            gap="none"
            justify={view?.hidesEarlier ? 'space-between' : 'flex-end'}
            style={styles.tools}
          >
            {view?.hidesEarlier && (
              <Button
                size="sm"
                variant="ghost"
                icon="chevron-up"
                title={t('floor.book.earlier')}
                onPress={() => setWithEarlier(true)}
              />
            )}
            {slotsLeft.length > 0 && (
              <CloseSlotsButton date={book.date} closed={slotsLeft.every(({ closed }) => closed)} />
            )}
          </Row>
        </>
      )}
    </Stack>
  );

  function renderRow({ item }: { item: Booking | BookSlot }) {
    if (!book) return null;
    if (!isBooking(item)) return <SlotHeading book={book} slot={item} now={now} />;
    return (
      <BookingRow
        booking={item}
        moment={{ now, today: book.today }}
        onPress={() => setSheet({ id: item.id, open: true })}
      />
    );
  }

  return (
    <>
      <List
        {...usePullToRefresh(query)}
        data={view?.rows}
        keyExtractor={(row) => (isBooking(row) ? row.id : row.slot)}
        getItemType={(row) => (isBooking(row) ? 'booking' : 'slot')}
        renderItem={renderRow}
        contentContainerStyle={useListPadding()}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="book"
                title={t(words.length > 0 ? 'floor.book.noMatch' : 'floor.book.empty')}
              />
            )}
          </QueryView>
        }
      />
      {book && opened && (
        <Sheet
          open={sheet.open}
          onClose={closeSheet}
          title={`${formatDay(opened.date, book.today)} · ${opened.slot}`}
        >
          <BookingDetails
            key={opened.id}
            booking={opened}
            moment={{ now, today: book.today }}
            onDone={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { marginHorizontal: -space.sm, marginVertical: -space.xxs },
});
