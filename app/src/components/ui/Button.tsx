import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { space } from '../../utils/theme';
import { haptics } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, useTheme } from './ThemeProvider';

const EDGE = 3;
const SINK = { duration: 70 };

const sizes = {
  sm: { height: 36, padding: space.sm, corner: 12, icon: 16, type: 'captionStrong' },
  md: { height: 48, padding: space.md, corner: 16, icon: 18, type: 'bodyStrong' },
  lg: { height: 56, padding: space.lg, corner: 16, icon: 20, type: 'subheading' },
} as const;

interface Props {
  title: string;
  onPress: () => void;
  /** What a screen reader says, when the title alone is ambiguous. */
  label?: string;
  variant?: 'primary' | 'secondary' | 'danger' | 'points' | 'ghost' | 'ghostDanger';
  size?: keyof typeof sizes;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  flex?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  label = title,
  variant = 'primary',
  size = 'md',
  icon,
  loading,
  disabled,
  flex,
  style,
}: Props) {
  const { buttons, colors } = useTheme();
  const styles = useStyles();
  const { height, padding, corner, ...content } = sizes[size];
  const flat = variant === 'ghost' || variant === 'ghostDanger';
  const look = flat || disabled ? null : buttons[variant];
  const flatInk = variant === 'ghost' ? colors.link : colors.dangerText;
  const ink = disabled ? colors.quiet : (look?.text ?? flatInk);

  const depth = useSharedValue(0);
  const sinking = useAnimatedStyle(() => ({
    opacity: flat ? 1 - depth.get() * 0.4 : 1,
    transform: [{ translateY: flat ? 0 : depth.get() * EDGE }],
  }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPressIn={() => depth.set(withTiming(1, SINK))}
      onPressOut={() => depth.set(withTiming(0, SINK))}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      style={[styles.target, { borderRadius: corner }, flex && styles.flex, style]}
    >
      <View>
        {look && (
          <View
            style={[styles.fill, { top: EDGE, borderRadius: corner, backgroundColor: look.edge }]}
          />
        )}
        <Animated.View
          style={[
            styles.face,
            { paddingHorizontal: padding, borderRadius: corner },
            look ? { minHeight: height - EDGE, marginBottom: EDGE } : { minHeight: height },
            !flat && { backgroundColor: look?.face[0] ?? colors.sunken },
            sinking,
          ]}
        >
          {look && (
            <LinearGradient
              colors={look.face}
              style={[
                styles.fill,
                { borderRadius: corner },
                variant === 'secondary' && { borderWidth: 1, borderColor: look.edge },
              ]}
            />
          )}
          <View style={[styles.content, loading && styles.hidden]}>
            {icon && <Icon name={icon} size={content.icon} color={ink} />}
            <Text variant={content.type} color={ink} align="center">
              {title}
            </Text>
          </View>
          {loading && <ActivityIndicator aria-hidden color={ink} style={styles.fill} />}
        </Animated.View>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ layout }) => ({
  target: {
    minHeight: layout.target,
    minWidth: layout.target,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  flex: { flex: 1 },
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  face: { justifyContent: 'center', paddingVertical: space.xxs },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
}));
