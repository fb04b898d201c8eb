import type { Notification } from '@partiu/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { itemsOf, type Paged } from '../../services/api';
import { useMarkNotificationsReadMutation } from '../../services/api/account';
import type { Query } from '../query';

/** Marks the list as read on the server, and remembers for this visit which rows were new. */
export function useReadOnOpen({ data, error, isFetching }: Query<Paged<Notification>>) {
  const [markRead] = useMarkNotificationsReadMutation();
  // Unread rows are always the newest, so this count finds those on pages that load later, already read.
  const [unreadAtOpen] = useState(useMe()?.unreadNotifications ?? 0);
  const [seenUnread, setSeenUnread] = useState<ReadonlySet<string>>(new Set());
  // A failed mark refreshes the list, which must not start another mark.
  const lastMarked = useRef('');
  const isCurrent = useIsFocused() && !isFetching && !error;

  useEffect(() => {
    if (!isCurrent || !data) return;
    const unread = itemsOf(data)
      .filter(({ read }) => !read)
      .map(({ id }) => id);
    const [newest] = unread;
    if (!newest || newest === lastMarked.current) return;
    lastMarked.current = newest;
    setSeenUnread((seen) => new Set([...seen, ...unread]));
    void markRead({ id: newest });
  }, [data, isCurrent, markRead]);

  return ({ id, read }: Notification, index: number) =>
    !read || seenUnread.has(id) || index < unreadAtOpen;
}
