import type { ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, type Space } from '../../utils/theme';
import { Backdrop } from './Backdrop';
import { ScreenBanner } from './ScreenBanner';
import { StickyBar } from './StickyBar';
import { Text } from './Text';
import { makeStyles, useTheme } from './ThemeProvider';
import { TopBar, type TopBarProps } from './TopBar';
import { useTabBarClearance } from './useTabBarClearance';

interface Props extends TopBarProps {
  title?: string;
  subtitle?: string;
  large?: boolean;
  /** No top bar, top inset or banner: the screen draws its own header. */
  bare?: boolean;
  scroll?: boolean;
  gap?: Space;
  refreshing?: boolean;
  onRefresh?: () => void;
  footer?: ReactNode;
  background?: 'wash' | 'blobs';
  testID?: string;
  children?: ReactNode;
}

/** A list's `contentContainerStyle`: a screen's padding, and its full height for an empty state. */
export function useListPadding() {
  return {
    flexGrow: 1,
    paddingTop: space.xs,
    paddingHorizontal: layout.gutter,
    paddingBottom: useTabBarClearance(),
  };
}

export function Screen({
  title,
  subtitle,
  large,
  bare,
  scroll,
  gap = 'lg',
  refreshing = false,
  onRefresh,
  footer,
  background,
  testID,
  children,
  ...bar
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const padding = [useListPadding(), { gap: space[gap] }, !!footer && { paddingBottom: space.lg }];

  return (
    // Padding on Android too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      {background && <Backdrop kind={background} />}
      {!bare && (
        <View style={{ paddingTop: top + (large ? space.xs : 0) }}>
          <TopBar {...bar}>
            {!!title && (
              <Text
                heading
                variant={large ? 'largeTitle' : 'subheading'}
                numberOfLines={2}
                maxFontSizeMultiplier={large ? 1.3 : 1.6}
              >
                {title}
              </Text>
            )}
            {!!subtitle && (
              <Text
                variant={large ? 'body' : 'caption'}
                tone="secondary"
                numberOfLines={large ? 2 : 1}
                maxFontSizeMultiplier={1.6}
              >
                {subtitle}
              </Text>
            )}
          </TopBar>
          <ScreenBanner />
        </View>
      )}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padding}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                tintColor={colors.brand}
                colors={[colors.brand]}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!!footer && <StickyBar>{footer}</StickyBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
