import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { makeStyles, useTheme } from './ThemeProvider';

// Live blur drops frames on cheap Android phones.
const blurs = Platform.OS === 'ios';

/** Fills its parent, behind the siblings that follow it. */
export function Frost({ style }: { style?: StyleProp<ViewStyle> }) {
  const { dark } = useTheme();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.pane, style]}>
      {blurs && (
        <BlurView intensity={60} tint={dark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
    </View>
  );
}

interface ScrollFrostProps {
  offset: SharedValue<number>;
  from?: number;
  to?: number;
}

/** A header's ground, which fades in as its list scrolls from `from` to `to`. */
export function ScrollFrost({ offset, from = 0, to = from + 32 }: ScrollFrostProps) {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get(), [from, to], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.pane, fade]}>
      <Frost style={styles.ruled} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pane: { overflow: 'hidden', pointerEvents: 'none' },
  tint: { backgroundColor: blurs ? colors.frostOverBlur : colors.frost },
  ruled: { borderBottomWidth: 1, borderColor: colors.outline },
}));
