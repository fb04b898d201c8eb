import { http } from '@partiu/app/src/services/http';
import type { PushMessage, PushService } from '@partiu/app/src/services/push';
import { endpoints, toRequest, type Answer } from '@partiu/contract';
import { AppState } from 'react-native';

const POLL_MS = 3_000;

/** The phone's list of notifications. */
export interface Tray {
  show(message: PushMessage): Promise<void>;
  onOpen: PushService['onOpen'];
}

async function fetchNewest(signal: AbortSignal) {
  const { data } = await http.request<Answer<typeof endpoints.listNotifications>>({
    ...toRequest(endpoints.listNotifications, { limit: 10 }),
    signal,
  });
  return data.items;
}

/** Stands in for a push vendor by watching the server's list while the app is in front. */
export function createPollingPush(tray?: Tray): PushService {
  const handlers = new Set<(message: PushMessage) => void>();

  function deliver({ id, title, body, link }: PushMessage) {
    const message = { id, title, body, link };
    handlers.forEach((handler) => handler(message));
    void tray?.show(message);
  }

  return {
    register() {
      const stop = new AbortController();
      let timer: ReturnType<typeof setTimeout>;
      // The first answer is history, not news.
      let seen: Set<string> | undefined;

      async function poll() {
        const isInFront = AppState.currentState !== 'background';
        const newest = isInFront && (await fetchNewest(stop.signal).catch(() => undefined));
        if (stop.signal.aborted) return;
        if (newest) {
          newest
            .filter(({ id }) => seen && !seen.has(id))
            .reverse()
            .forEach(deliver);
          seen = new Set(newest.map(({ id }) => id));
        }
        timer = setTimeout(poll, POLL_MS);
      }

      void poll();
      return () => {
        stop.abort();
        clearTimeout(timer);
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    onOpen: (handler) => tray?.onOpen(handler) ?? (() => undefined),
  };
}
