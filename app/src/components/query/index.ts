export { PagedList, usePagedList } from './PagedList';
export { QueryView } from './QueryView';
export { usePullToRefresh } from './usePullToRefresh';
