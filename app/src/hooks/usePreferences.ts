import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { preferencesChanged, type Preferences } from '../store/preferences';

export function usePreferences() {
  const dispatch = useAppDispatch();
  const preferences: Preferences = useAppSelector((state) => state.preferences);
  const change = useCallback(
    (changes: Partial<Preferences>) => void dispatch(preferencesChanged(changes)),
    [dispatch],
  );
  return [preferences, change] as const;
}
