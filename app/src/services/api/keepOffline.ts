import { toRequest, type Args, type Endpoint } from '@partiu/contract';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import {
  answerDropped,
  answerKept,
  selectKeptJson,
  type WithOfflineCache,
} from '../../store/offlineCache';
import { selectToken, type WithSession } from '../../store/session';
import { api } from './client';
import { asFailure } from './failure';

/** How one answer of the server sits in a cache entry. */
export interface Layout {
  toEntry(answer: unknown): unknown;
  toAnswer(entry: unknown): unknown;
}

export const wholeAnswer: Layout = { toEntry: (answer) => answer, toAnswer: (entry) => entry };

export const firstPage: Layout = {
  toEntry: (page) => ({ pages: [page], pageParams: [''] }),
  toAnswer: (entry) => (entry as { pages: unknown[] }).pages[0],
};

export interface Lifecycle {
  requestId: string;
  dispatch: ThunkDispatch<{ api: ReturnType<typeof api.reducer> }, unknown, UnknownAction>;
  getState(): unknown;
  getCacheEntry(): { endpointName?: string; data?: unknown };
  queryFulfilled: Promise<{ data: unknown }>;
}

/** An answer that is damaged, or that an older version of the app kept, counts as missing. */
function parseKept(endpoint: Endpoint, json: string | undefined) {
  try {
    const answer: unknown = JSON.parse(json ?? '');
    const issues = endpoint.output?.safeParse(answer, { reportInput: true }).error?.issues ?? [];
    // A newer server's enum value is no damage: the screens cope with it.
    return issues.every(({ code, input }) => code === 'invalid_value' && typeof input === 'string')
      ? answer
      : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Fills an empty cache entry from the phone while its request is on the way, and keeps the new
 * answer. The copy lives outside RTK Query, which drops unwatched entries at every refresh.
 */
export async function keepOffline(
  endpoint: Endpoint,
  layout: Layout,
  args: unknown,
  { dispatch, getState, getCacheEntry, queryFulfilled }: Lifecycle,
) {
  const state = () => getState() as WithSession & WithOfflineCache;
  const token = selectToken(state());
  const key = JSON.stringify(toRequest(endpoint, args as Args<Endpoint>));

  const { endpointName, data } = getCacheEntry();
  const kept = data === undefined && parseKept(endpoint, selectKeptJson(state(), key));
  if (kept) {
    dispatch(
      api.util.patchQueryData(endpointName as never, args as never, [
        { op: 'replace', path: [], value: layout.toEntry(kept) },
      ]),
    );
  }

  try {
    const json = JSON.stringify(layout.toAnswer((await queryFulfilled).data));
    if (token === selectToken(state())) dispatch(answerKept({ key, route: endpoint.path, json }));
  } catch (rejection) {
    const { status } = asFailure((rejection as { error: unknown }).error);
    if (status === 403 || status === 404) dispatch(answerDropped(key));
  }
}
