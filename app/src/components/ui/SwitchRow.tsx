import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion } from '../../utils/theme';
import { haptics } from './haptics';
import { RowContent, type RowContentProps } from './RowContent';
import { makeStyles } from './ThemeProvider';
import { Touchable } from './Touchable';

const THUMB = 24;
const TRAVEL = 20;

interface Props extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: motion.fast }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
    >
      <RowContent {...row}>
        <View style={[styles.track, value && styles.on]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, gradients, radius, shadows }) => ({
  track: {
    width: THUMB + TRAVEL + 6,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.edge,
  },
  on: { backgroundColor: gradients.primary[0] },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.full,
    backgroundColor: colors.onFill,
    boxShadow: shadows.card,
  },
}));
