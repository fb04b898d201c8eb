import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, space } from '../../utils/theme';
import { CountBubble } from './CountBubble';
import { Frost } from './Frost';
import { Gradient } from './Gradient';
import { haptics } from './haptics';
import { Text } from './Text';
import { makeStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { tabBarLift } from './useTabBarClearance';

const MAX_WIDTH = 480;
const PADDING = 8;
const PILL = { width: 64, height: 38, top: 9 };

/** Fades a list out behind the bar, so that no half line of text shows beside or below it. */
function BarGround({ lift }: { lift: number }) {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <Gradient vertical name="fadeOut" style={styles.fade} />
      <View style={[styles.floor, { height: lift + space.md }]} />
    </View>
  );
}

export function PillTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - space.md * 2);
  const slot = (width - PADDING * 2) / state.routes.length;
  const pillWidth = Math.min(PILL.width, slot - space.sm);
  const pillLeft = PADDING + slot * state.index + (slot - pillWidth) / 2;
  const slide = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(pillLeft, {
          duration: motion.fast,
          easing: Easing.out(Easing.cubic),
        }),
      },
    ],
  }));

  return (
    <>
      <BarGround lift={tabBarLift(insets.bottom)} />
      <View role="tablist" style={[styles.bar, { width, bottom: tabBarLift(insets.bottom) }]}>
        <Frost style={styles.glass} />
        <Animated.View style={[styles.pill, { width: pillWidth }, slide]}>
          <Gradient name="brand" style={[StyleSheet.absoluteFill, styles.round]} />
        </Animated.View>
        {state.routes.map((route, index) => {
          const {
            title = route.name,
            tabBarIcon,
            tabBarBadge,
            tabBarAccessibilityLabel,
          } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;

          function open() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (focused || event.defaultPrevented) return;
            haptics.select();
            navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              label={tabBarAccessibilityLabel ?? (tabBarBadge ? `${title}, ${tabBarBadge}` : title)}
              aria-selected={focused}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={open}
              style={styles.tab}
            >
              <View style={styles.icon}>
                {tabBarIcon?.({
                  focused,
                  size: 22,
                  color: focused ? colors.onFill : colors.secondary,
                })}
              </View>
              <View style={{ width: slot + space.lg, pointerEvents: 'none' }}>
                <Text
                  variant="micro"
                  tone={focused ? 'link' : 'secondary'}
                  align="center"
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={slot < PILL.width && styles.narrowTitle}
                >
                  {title}
                </Text>
              </View>
              {!!tabBarBadge && <CountBubble count={tabBarBadge} style={styles.badge} />}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, layout, radius, shadows }) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: layout.tabBar,
    flexDirection: 'row',
    paddingHorizontal: PADDING,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  fade: { height: layout.tabBar },
  floor: { backgroundColor: colors.background },
  glass: { borderRadius: radius.full, borderWidth: 1, borderColor: colors.outline },
  round: { borderRadius: PILL.height / 2 },
  pill: {
    position: 'absolute',
    top: PILL.top,
    left: 0,
    height: PILL.height,
    borderRadius: radius.full,
    boxShadow: shadows.brand,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: PILL.top, borderRadius: radius.lg },
  icon: { height: PILL.height, justifyContent: 'center' },
  narrowTitle: { fontSize: 10, letterSpacing: -0.3 },
  badge: { top: 5, left: '54%' },
}));
