import type { ComponentProps, ReactNode } from 'react';
import { asFailure } from '../../services/api';
import { Screen, SkeletonList } from '../ui';
import { FailureState } from './FailureState';

export interface Query<Data> {
  /** The last answer, even to earlier arguments. */
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): PromiseLike<unknown>;
}

/** What was loaded stays through a failed refresh, unless the server says that it is gone. */
export function dataToShow<Data>(query: Query<Data>, keepPrevious?: boolean) {
  const { status } = asFailure(query.error);
  if (status === 403 || status === 404) return undefined;
  return query.currentData ?? (keepPrevious && query.isFetching ? query.data : undefined);
}

interface Props<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  /** For content that is a whole screen: the other states are drawn in a `Screen` with these props. */
  screen?: ComponentProps<typeof Screen>;
  /** In place of `skeleton`, one that is a whole screen itself. */
  skeletonScreen?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  skeleton,
  screen,
  skeletonScreen,
  children,
}: Props<Data>) {
  const data = dataToShow(query);
  if (data !== undefined) return children(data);

  const failed = !!query.error && !query.isFetching;
  if (skeletonScreen && !failed) return skeletonScreen;

  const state = failed ? (
    <FailureState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    (skeleton ?? <SkeletonList shape="row" />)
  );
  return screen ? (
    <Screen scroll {...screen}>
      {state}
    </Screen>
  ) : (
    state
  );
}
