import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, space } from '../../utils/theme';

interface Props {
  label?: string;
  wrap?: boolean;
  children: ReactNode;
}

/** Scrolls sideways out to the screen's edges, through its parent's gutter, unless it wraps. */
export function ChipRow({ label, wrap, children }: Props) {
  if (wrap)
    return (
      <View role="group" aria-label={label} style={styles.wrap}>
        {children}
      </View>
    );
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={bleeding.scroller}
      contentContainerStyle={bleeding.content}
    >
      {children}
    </ScrollView>
  );
}

export const bleeding = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.gutter },
  content: { gap: space.xs, paddingHorizontal: layout.gutter },
});

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, rowGap: 2 },
});
