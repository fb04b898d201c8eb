export { PagedList } from './PagedList';
export { dataToShow, QueryView, type Query } from './QueryView';
export { usePagedList } from './usePagedList';
export { usePullToRefresh } from './usePullToRefresh';
