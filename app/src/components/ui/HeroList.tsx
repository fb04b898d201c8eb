import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space } from '../../utils/theme';
import { AnimatedList, useScrollTracking } from './AnimatedList';
import { ScrollFrost } from './Frost';
import { Gradient } from './Gradient';
import type { ListProps } from './List';
import { Screen } from './Screen';
import { ScreenBanner } from './ScreenBanner';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';
import { TopBar, type TopBarProps } from './TopBar';
import { useTabBarClearance } from './useTabBarClearance';

const OVERLAP = radius.xl;
const FADE = 48;

interface Props<Item>
  extends TopBarProps, Omit<ListProps<Item>, 'ListHeaderComponent' | 'onScroll' | 'renderItem'> {
  /** Shown in the top bar once the hero has scrolled away. */
  title: string;
  hero: ReactNode;
  heroHeight?: number;
  header: ReactNode;
  footer?: ReactNode;
  renderItem: ListRenderItem<Item>;
}

export function HeroList<Item>({
  title,
  hero,
  heroHeight = 300,
  header,
  footer,
  renderItem,
  onBack,
  actions,
  ...list
}: Props<Item>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const clearance = useTabBarClearance();
  const still = useReducedMotion();
  const { offset, onScroll } = useScrollTracking();
  const covered = heroHeight - OVERLAP - top - layout.topBar;

  const parallax = useAnimatedStyle(() => {
    const y = still ? 0 : Math.min(offset.get(), heroHeight);
    return { transform: [{ translateY: y / 2 }, { scale: 1 + Math.max(0, -y) / heroHeight }] };
  });
  const titleFade = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get(), [covered, covered + FADE], [0, 1], 'clamp'),
  }));
  const renderRow = useCallback<ListRenderItem<Item>>(
    (info) => <View style={styles.row}>{renderItem(info)}</View>,
    [renderItem, styles],
  );

  return (
    <Screen bare footer={footer}>
      <View style={[styles.floating, { paddingTop: top }]}>
        <Gradient vertical name="statusVeil" style={[styles.veil, { height: top * 1.5 }]} />
        <ScrollFrost offset={offset} from={covered - FADE} to={covered} />
        <TopBar onBack={onBack} actions={actions}>
          <Animated.View aria-hidden style={[styles.title, titleFade]}>
            <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.6}>
              {title}
            </Text>
          </Animated.View>
        </TopBar>
        <ScreenBanner />
      </View>
      <AnimatedList
        contentContainerStyle={{ paddingBottom: footer ? space.lg : clearance }}
        {...list}
        onScroll={onScroll}
        scrollEventThrottle={16}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            {/* Clips the hero below, and leaves it room to stretch above when pulled. */}
            <View style={[styles.clip, { marginTop: -heroHeight, paddingTop: heroHeight }]}>
              <Animated.View style={[{ height: heroHeight }, parallax]}>{hero}</Animated.View>
            </View>
            <View style={styles.sheet}>{header}</View>
          </>
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  veil: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  title: { pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  sheet: {
    marginTop: -OVERLAP,
    gap: space.md,
    paddingTop: space.xl,
    paddingBottom: space.md,
    paddingHorizontal: layout.gutter,
    borderTopLeftRadius: OVERLAP,
    borderTopRightRadius: OVERLAP,
    backgroundColor: colors.background,
  },
  row: { paddingHorizontal: layout.gutter },
}));
