import { setTimeout } from 'node:timers/promises';

/** Runs `work` now and after each pause. The function returned ends that, once the current run is over. */
export function repeat(pauseMs: number, work: () => Promise<unknown>): () => Promise<void> {
  const stopping = new AbortController();
  const finished = (async () => {
    while (!stopping.signal.aborted) {
      await work();
      await setTimeout(pauseMs, undefined, stopping).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return finished;
  };
}
