import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { failureSentence } from '../../i18n/failureSentence';
import { itemsOf, type Paged } from '../../services/api';
import { space } from '../../utils/theme';
import { Notice, useTheme } from '../ui';
import { dataToShow, QueryView, type Query } from './QueryView';
import { usePullToRefresh } from './usePullToRefresh';

export interface Identified {
  id: string;
}

export interface Paging<Item> {
  query: Query<Paged<Item>> & { hasNextPage: boolean; fetchNextPage(): unknown };
  empty: ReactElement;
  skeleton?: ReactNode;
  /** While new arguments load, shows the last answer in place of the skeleton. */
  keepPrevious?: boolean;
}

const idOf = ({ id }: Identified) => id;

const Gap = () => <View style={styles.gap} />;

/** The props that make any `List` a paged one. `PagedList` is the plain case. */
export function usePagedList<Item extends Identified>({
  query,
  empty,
  skeleton,
  keepPrevious,
}: Paging<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const loaded = dataToShow(query, keepPrevious);
  // A row that moves while someone scrolls can come on two pages.
  const data = useMemo(
    () => [...new Map(itemsOf(loaded).map((item) => [item.id, item])).values()],
    [loaded],
  );
  const hasMore = data.length > 0 && query.hasNextPage;
  const loadMore = () => void query.fetchNextPage();

  const footer =
    query.error && !query.isFetching ? (
      <Notice
        tone="neutral"
        message={failureSentence(query.error)}
        action={{ title: t('common.retry'), onPress: loadMore }}
        style={styles.footer}
      />
    ) : (
      <ActivityIndicator aria-label={t('ui.loading')} color={colors.brand} style={styles.footer} />
    );

  // The end can be reached during a refresh, which has to finish before the next page is asked for.
  const [atEnd, setAtEnd] = useState(false);
  const { isFetching, error, fetchNextPage } = query;
  useEffect(() => {
    if (!atEnd || isFetching || error) return;
    setAtEnd(false);
    if (hasMore) fetchNextPage();
  }, [atEnd, isFetching, error, hasMore, fetchNextPage]);

  return {
    ...usePullToRefresh(query),
    data,
    keyExtractor: idOf,
    onEndReached: () => setAtEnd(hasMore),
    onEndReachedThreshold: 1,
    keyboardDismissMode: 'on-drag',
    ItemSeparatorComponent: Gap,
    ListEmptyComponent: (
      <QueryView query={query} skeleton={skeleton}>
        {() => empty}
      </QueryView>
    ),
    ListFooterComponent: hasMore ? footer : null,
  } as const;
}

const styles = StyleSheet.create({ gap: { height: space.md }, footer: { marginTop: space.lg } });
