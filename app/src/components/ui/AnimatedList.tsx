import type { ReactNode } from 'react';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { List, type ListProps } from './List';

/** A `List` that takes `useScrollTracking`'s handler. The cast restores the item's type. */
export const AnimatedList = Animated.createAnimatedComponent(List) as unknown as <Item>(
  props: ListProps<Item>,
) => ReactNode;

export function useScrollTracking() {
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => {
    offset.set(event.contentOffset.y);
  });
  return { offset, onScroll };
}
