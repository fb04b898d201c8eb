import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList that takes `useScrollTracking`'s handler. The cast restores the item's type. */
export const AnimatedList = Animated.createAnimatedComponent(FlashList) as unknown as <Item>(
  props: ListProps<Item>,
) => ReactNode;

export function useScrollTracking() {
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => {
    offset.set(event.contentOffset.y);
  });
  return { offset, onScroll };
}
