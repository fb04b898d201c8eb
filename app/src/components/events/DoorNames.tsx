import { type DoorEntry, type EventSummary } from '@partiu/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShareLink } from '../../hooks/useShareLink';
import { formatNumber } from '../../utils/format';
import { searchableName, searchWords } from '../../utils/nameSearch';
import { layout, space } from '../../utils/theme';
import {
  Card,
  EmptyState,
  List,
  ProgressBar,
  SearchField,
  SegmentedTabs,
  Stack,
  Text,
  useListPadding,
} from '../ui';
import { DoorRow } from './DoorRow';
import { useDoorTicks } from './useDoorTicks';

const filters = ['all', 'expected', 'arrived'] as const;

export function DoorNames({ event, entries }: { event: EventSummary; entries: DoorEntry[] }) {
  const { t } = useTranslation();
  const share = useShareLink();
  const padding = useListPadding();
  const { sending, toggle } = useDoorTicks(event.id);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');

  const searchable = useMemo(
    () =>
      entries.map((entry) => ({
        ...entry,
        folded: searchableName(entry),
      })),
    [entries],
  );
  const hasArrived = ({ id, arrived }: DoorEntry) => sending[id] ?? arrived;
  const words = searchWords(search);
  // A search looks through everyone, so that a name ticked earlier is never taken for a missing one.
  const shown = searchable.filter((entry) =>
    words.length > 0
      ? words.every((word) => entry.folded.includes(word))
      : filter === 'all' || hasArrived(entry) === (filter === 'arrived'),
  );
  const arrived = entries.filter(hasArrived).length;
  const progress = t('events.door.progress', {
    arrived: formatNumber(arrived),
    total: formatNumber(entries.length),
  });

  if (entries.length === 0)
    return (
      <EmptyState
        icon="people"
        title={t('events.door.empty')}
        message={t('events.door.emptyMessage')}
        action={{ title: t('events.page.share'), onPress: () => void share('event', event) }}
      />
    );

  return (
    <>
      <Stack style={styles.search}>
        <SearchField label={t('events.door.search')} value={search} onChangeText={setSearch} />
      </Stack>
      <List
        // Results start at the top, wherever the whole list had been scrolled to.
        key={words.length > 0 ? 'found' : 'all'}
        data={shown}
        keyExtractor={({ id }) => id}
        contentContainerStyle={padding}
        renderItem={({ item }) => (
          <DoorRow
            entry={{ ...item, arrived: hasArrived(item) }}
            onPress={() => void toggle(item)}
          />
        )}
        ListHeaderComponent={
          words.length > 0 ? null : (
            <Stack style={styles.summary}>
              <Card gradient="hero">
                <Text variant="heading" tone="onFill">
                  {progress}
                </Text>
                <ProgressBar label={progress} value={arrived} max={entries.length} tone="onFill" />
              </Card>
              <SegmentedTabs
                options={filters.map((value) => ({ value, title: t(`events.door.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
            </Stack>
          )
        }
        ListEmptyComponent={
          words.length > 0 || filter === 'all' ? (
            <EmptyState
              icon="search"
              title={t('events.door.noMatch')}
              message={t('events.door.noMatchMessage')}
            />
          ) : (
            <EmptyState icon="people" title={t(`events.door.nobody.${filter}`)} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingVertical: space.xxs },
  summary: { paddingBottom: space.sm },
});
