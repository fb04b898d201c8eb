import { toRequest, type Answer, type Args, type Endpoint } from '@partiu/contract';
import type { EndpointBuilder, TagDescription } from '@reduxjs/toolkit/query';
import type { PickedPhoto } from '../device';
import type { baseQuery } from './baseQuery';
import { api, type TagType } from './client';
import { firstPage, keepOffline, wholeAnswer, type Layout, type Lifecycle } from './keepOffline';

type Builder = EndpointBuilder<typeof baseQuery, TagType, 'api'>;
type TagList = readonly TagDescription<TagType>[];
type Tags<Arg> = TagList | ((args: Arg) => TagList);

/** A call whose arguments are all optional can be made with none. */
type Optional<Arg> = object extends Arg ? Arg | void : Arg;
type WriteArgs<E extends Endpoint> = E extends { upload: true }
  ? Args<E> & { photo: PickedPhoto }
  : Args<E>;

interface ReadOptions<Arg> {
  /** A write that names one of these refreshes this read. */
  tags?: Tags<Arg>;
  /** Keeps the answer (a list's first page) on the phone, to show before or without a new one. */
  keepOffline?: boolean;
  /** A new request aborts this read's earlier ones, as while someone types a search. */
  latestOnly?: boolean;
}

const resolveTags = <Arg>(tags: Tags<Arg> = [], args: unknown) =>
  typeof tags === 'function' ? tags(args as Arg) : tags;

const providing =
  <Arg>(tags?: Tags<Arg>) =>
  (_answer: unknown, _failure: unknown, args: unknown): TagList => [
    'everything',
    ...resolveTags(tags, args),
  ];

function abortEarlier({ dispatch, requestId, getCacheEntry }: Lifecycle) {
  const prefix = `${getCacheEntry().endpointName}(`;
  for (const running of dispatch(api.util.getRunningQueriesThunk())) {
    if (running.queryCacheKey.startsWith(prefix) && running.requestId !== requestId)
      running.abort();
  }
}

const onStart =
  <Arg>(endpoint: Endpoint, layout: Layout, options: ReadOptions<Arg>) =>
  async (args: unknown, lifecycle: Lifecycle) => {
    if (options.latestOnly) abortEarlier(lifecycle);
    if (options.keepOffline) await keepOffline(endpoint, layout, args, lifecycle);
  };

export function read<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options: ReadOptions<Args<E>> = {},
) {
  return build.query<Answer<E>, Optional<Args<E>>>({
    query: (args: unknown) => toRequest(endpoint, args as Args<E>),
    providesTags: providing(options.tags),
    onQueryStarted: onStart(endpoint, wholeAnswer, options),
  });
}

/** For an endpoint that answers `{ items, nextCursor }`. */
export function pagedRead<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options: ReadOptions<Args<E>> = {},
) {
  return build.infiniteQuery<Answer<E>, Optional<Omit<Args<E>, 'cursor'>>, string>({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
    },
    query: ({ queryArg, pageParam }: { queryArg: unknown; pageParam: string }) =>
      toRequest(endpoint, { ...(queryArg as Args<E>), cursor: pageParam || undefined }),
    providesTags: providing(options.tags),
    onQueryStarted: onStart(endpoint, firstPage, options),
  });
}

/** A refusal refreshes too, since it often means that the screen is out of date. */
export function write<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options: { refreshes?: Tags<Args<E>> } = {},
) {
  return build.mutation<Answer<E>, Optional<WriteArgs<E>>>({
    query: (args: unknown) => ({
      ...toRequest(endpoint, args as Args<E>),
      isWrite: true,
      photo: endpoint.upload && (args as { photo: PickedPhoto }).photo,
    }),
    invalidatesTags: (_answer, _failure, args) => resolveTags(options.refreshes, args),
  });
}
