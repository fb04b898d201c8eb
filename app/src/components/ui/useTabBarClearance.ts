import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../../utils/theme';

export const useInTabs = () => useContext(BottomTabBarHeightContext) !== undefined;

/** How far the tab bar floats above the screen's lower edge. */
export const tabBarLift = (bottomInset: number) => Math.max(space.lg, bottomInset + space.xxs);

/** The bottom padding that lets content scroll clear of the tab bar or, without one, the home bar. */
export function useTabBarClearance() {
  const { bottom } = useSafeAreaInsets();
  return (useInTabs() ? tabBarLift(bottom) + layout.tabBar : bottom) + space.lg;
}
