import { endpoints, toRequest } from '@partiu/contract';
import { useCallback } from 'react';
import { http } from '../services/http';
import { useAppDispatch } from '../store/hooks';
import { signedOut } from '../store/session';

/** Clears the phone at once, signal or not, and tells the server if it can be reached. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    http.request(toRequest(endpoints.signOut)).catch(() => undefined);
    dispatch(signedOut({ expired: false }));
  }, [dispatch]);
}
