import { useCallback } from 'react';
import { navigationRef } from '../navigation/actions';
import { useSignedIn } from './useMe';

/**
 * Gives a function that runs `action` and returns true for someone signed in. Anyone else is
 * taken to sign-in, and afterwards comes back to the same screen.
 */
export function useRequireSignIn() {
  const signedIn = useSignedIn();
  return useCallback(
    (action?: () => void) => {
      if (signedIn) action?.();
      else navigationRef.navigate('SignInEmail');
      return signedIn;
    },
    [signedIn],
  );
}
