import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/** Refreshes when the screen comes to the front and on a beat while it stays there, so that news needs no push. */
export function useRefreshInView(refresh: () => unknown, everyMs: number) {
  const latest = useRef(refresh);
  useEffect(() => void (latest.current = refresh));
  useFocusEffect(useCallback(() => void latest.current(), []));
  useFocusEffect(
    useCallback(() => {
      const beat = setInterval(
        () => AppState.currentState !== 'background' && latest.current(),
        everyMs,
      );
      return () => clearInterval(beat);
    }, [everyMs]),
  );
}
