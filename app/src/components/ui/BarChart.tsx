import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

const EMPTY_BAR = 4;

interface Props {
  /** What the chart shows, figures included: a screen reader hears only this. */
  label: string;
  bars: readonly { value: number; caption?: string; highlight?: boolean }[];
  max?: number;
  height?: number;
}

export function BarChart({ label, bars, max = 0, height = 64 }: Props) {
  const { colors } = useTheme();
  const top = Math.max(max, ...bars.map((bar) => bar.value)) || 1;
  const anyHighlight = bars.some((bar) => bar.highlight);
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {bars.map(({ value, caption, highlight }, index) => {
        const strength = anyHighlight && !highlight ? 0.45 : 1;
        return (
          <View key={index} style={styles.column}>
            <View style={[styles.slot, { height }]}>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(EMPTY_BAR, (value / top) * height),
                    opacity: value > 0 ? strength : 0.2,
                    backgroundColor: colors.brand,
                  },
                ]}
              />
            </View>
            {!!caption && (
              <View style={styles.caption}>
                <Text variant="micro" tone="secondary" align="center" maxFontSizeMultiplier={1.2}>
                  {caption}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.xxs },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  slot: { width: '100%', maxWidth: 32, justifyContent: 'flex-end' },
  bar: { borderRadius: 6 },
  caption: { width: 56 },
});
