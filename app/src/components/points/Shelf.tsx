import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, space } from '../../utils/theme';
import { SectionHeader, Stack } from '../ui';

const SHOWN = 6;

/** How much of the next card shows, so that the shelf is seen to slide. */
const PEEK = 28;

interface Props<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  onSeeAll: () => void;
}

/** The first few of a list, side by side, so that what lies below stays within reach. */
export function Shelf<Item extends { id: string }>({
  title,
  items,
  renderItem,
  onSeeAll,
}: Props<Item>) {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - 2 * layout.gutter - (items.length > 1 ? PEEK : 0);
  if (items.length === 0) return null;
  return (
    <Stack gap="none">
      <SectionHeader title={title} action={{ title: t('points.seeAll'), onPress: onSeeAll }} />
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + space.sm}
        decelerationRate="fast"
        style={styles.bleed}
        contentContainerStyle={styles.cards}
      >
        {items.slice(0, SHOWN).map((item) => (
          <View key={item.id} style={{ width }}>
            {renderItem(item)}
          </View>
        ))}
      </ScrollView>
    </Stack>
  );
}

// The padding below leaves room for the cards' shadows, which a scroll view clips.
const styles = StyleSheet.create({
  bleed: { marginHorizontal: -layout.gutter, marginBottom: -space.md },
  cards: {
    gap: space.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: space.xxs,
    paddingBottom: space.md,
  },
});
