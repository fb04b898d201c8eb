import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, space } from '../../utils/theme';

const MIN_CELL_WIDTH = 86;

/** Even columns, for chips that all say about as much, such as times. */
export function ChipGrid({ label, children }: { label?: string; children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  // Only a chip's words grow with the text size, not its padding.
  const columns = Math.floor((width - 2 * layout.gutter) / (MIN_CELL_WIDTH * Math.sqrt(fontScale)));
  const cell = [styles.cell, { minWidth: `${Math.floor(1000 / columns) / 10}%` as const }];
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {Children.map(children, (chip) => (
        <View style={cell}>{chip}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xxs, rowGap: 2 },
  cell: { paddingHorizontal: space.xxs },
});
