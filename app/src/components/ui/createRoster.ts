import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

/** A list, in order of arrival, that components anywhere in the tree can join and watch. */
export function createRoster() {
  let members: readonly string[] = [];
  const watchers = new Set<() => void>();
  const read = () => members;

  function write(next: readonly string[]) {
    members = next;
    watchers.forEach((notify) => notify());
  }

  function watch(notify: () => void) {
    watchers.add(notify);
    return () => void watchers.delete(notify);
  }

  function useRoster(present: boolean) {
    const id = useId();
    useLayoutEffect(() => {
      if (!present) return;
      write([...members, id]);
      return () => write(members.filter((member) => member !== id));
    }, [id, present]);
    return { id, members: useSyncExternalStore(watch, read) };
  }

  return { read, useRoster };
}
