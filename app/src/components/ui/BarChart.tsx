import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../utils/theme';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

const EMPTY_BAR = 4;

interface Props {
  /** What the chart shows, figures included: a screen reader hears only this. */
  label: string;
  bars: readonly { value: number; caption?: string; highlight?: boolean; tone?: Tone }[];
  max?: number;
  height?: number;
  onFill?: boolean;
}

export function BarChart({ label, bars, max = 0, height = 64, onFill }: Props) {
  const { colors, tones } = useTheme();
  const top = Math.max(max, ...bars.map((bar) => bar.value)) || 1;
  const anyHighlight = bars.some((bar) => bar.highlight);
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {bars.map(({ value, caption, highlight, tone = 'brand' }, index) => {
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
                    backgroundColor: onFill ? colors.onFill : tones[tone].solid,
                  },
                ]}
              />
            </View>
            {!!caption && (
              <View style={styles.caption}>
                <Text
                  variant="micro"
                  tone={onFill ? 'onFill' : 'secondary'}
                  align="center"
                  maxFontSizeMultiplier={1.2}
                >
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
