import type { FlashListProps } from '@shopify/flash-list';
import { List, useListPadding } from '../ui';
import { usePagedList, type Identified, type Paging } from './usePagedList';

type Props<Item> = Paging<Item> & Omit<FlashListProps<Item>, 'data'>;

export function PagedList<Item extends Identified>({
  query,
  empty,
  skeleton,
  keepPrevious,
  ...list
}: Props<Item>) {
  const paged = usePagedList<Item>({ query, empty, skeleton, keepPrevious });
  return <List contentContainerStyle={useListPadding()} {...paged} {...list} />;
}
