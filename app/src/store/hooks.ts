import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore } from '.';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<ReturnType<AppStore['getState']>>();
export const useAppStore = useStore.withTypes<AppStore>();
