import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '../store/hooks';

/** `Date.now()`, renewed on a beat and on return to the app. It is good only for timing a wait. */
export function usePhoneClock(everyMs: number) {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const renew = () => setTime(Date.now());
    const timer = setInterval(renew, everyMs);
    const foreground = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [everyMs]);
  return time;
}

/** The present by the server's clock, so that a phone set wrong hides no button and expires no code. */
export function useNow(everyMs = 30_000) {
  const time = usePhoneClock(everyMs) + useAppSelector((state) => state.connection.clockOffsetMs);
  return useMemo(() => new Date(time), [time]);
}
