import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ListCell } from './ListCell';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

// FlashList would hold the old first row in place, hiding a new one above it or chasing one that moved.
const UNANCHORED = { disabled: true };

/** Every long list of the app. It mounts only the rows near the screen. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      // A keyboard can then scroll a list that holds no buttons.
      tabIndex={0}
      {...props}
    />
  );
}
