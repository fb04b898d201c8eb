import { useCallback } from 'react';
import { api } from '../../services/api';
import { useAppDispatch } from '../../store/hooks';

/** Asks again for what changes with no write from this phone: a venue confirms a code, or one expires. */
export function useRefreshPoints() {
  const dispatch = useAppDispatch();
  return useCallback(
    () => void dispatch(api.util.invalidateTags(['me', 'points', 'redemptions'])),
    [dispatch],
  );
}
