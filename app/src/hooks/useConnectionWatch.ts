import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshEverything } from '../services/api/client';
import { serverUrl } from '../services/http';
import { serverLost, serverReached } from '../store/connection';
import { useAppDispatch } from '../store/hooks';
import { useOnline } from './useOnline';

const RETRY_MS = 3_000;

/**
 * Any failed call can take the app offline, but only `/health` brings it back: were one good
 * answer enough, a single failing route would keep the app refreshing in a tight loop.
 */
export function useConnectionWatch() {
  const dispatch = useAppDispatch();
  const online = useOnline();

  useEffect(() => {
    NetInfo.configure({
      useNativeReachability: false,
      reachabilityUrl: serverUrl('/health'),
      reachabilityMethod: 'GET',
      reachabilityShortTimeout: RETRY_MS,
      // NetInfo reports only changes in its own view, and it may have missed a short outage.
      reachabilityTest: async ({ ok }) => {
        if (ok) dispatch(serverReached());
        return ok;
      },
    });
    const stopListening = NetInfo.addEventListener(({ isInternetReachable }) => {
      if (isInternetReachable === false) dispatch(serverLost());
    });
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void NetInfo.refresh();
      dispatch(refreshEverything());
    });
    return () => {
      stopListening();
      foreground.remove();
    };
  }, [dispatch]);

  useEffect(() => {
    if (online) return;
    const timer = setTimeout(() => void NetInfo.refresh(), RETRY_MS);
    return () => clearTimeout(timer);
  }, [online]);
}
