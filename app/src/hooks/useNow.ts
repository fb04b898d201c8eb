import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The present, renewed on a beat and on return to the app, for ages and countdowns. */
export function useNow(everyMs = 30_000) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const renew = () => setNow(new Date());
    const timer = setInterval(renew, everyMs);
    const foreground = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [everyMs]);
  return now;
}
