import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../utils/theme';
import { makeStyles } from './ThemeProvider';
import { useKeyboardOpen } from './useKeyboardOpen';
import { useTabBarClearance } from './useTabBarClearance';

/** The last child of a screen. It takes its own room, so it never covers content. */
export function StickyBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const clearance = useTabBarClearance() - space.xs;
  const keyboardOpen = useKeyboardOpen();
  return (
    <View style={[styles.bar, { paddingBottom: keyboardOpen ? space.sm : clearance }]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, layout, shadows }) => ({
  bar: {
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: layout.gutter,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
