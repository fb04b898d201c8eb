import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, type Tone } from '../../utils/theme';
import { makeStyles, useTheme } from './ThemeProvider';

interface Props {
  label: string;
  value: number;
  max: number;
  tone?: Tone | 'onFill';
}

export function ProgressBar({ label, value, max, tone = 'brand' }: Props) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const reached = Math.max(0, Math.min(value, max));
  const percent = max > 0 ? (reached / max) * 100 : 0;
  const growth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.slow }),
  }));
  const onFill = tone === 'onFill';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(reached)}
      style={[styles.track, onFill && styles.trackOnFill]}
    >
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: onFill ? colors.onFill : tones[tone].solid },
          growth,
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { borderRadius: radius.full, backgroundColor: colors.sunken, overflow: 'hidden' },
  trackOnFill: { backgroundColor: colors.onFillSoft },
  bar: { height: 8, borderRadius: radius.full },
}));
