import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ui';
import { useMe, useSignedIn } from '../hooks/useMe';
import { useAppSelector } from '../store/hooks';
import { leaveSignIn, navigationRef } from './actions';

function useSessionStage() {
  const me = useMe();
  if (!useSignedIn()) return 'signedOut';
  return me && !me.suspended && !me.displayName ? 'unnamed' : 'signedIn';
}

/** Moves the person on when the session changes: past sign-in, to their name, or back to Welcome. */
export function useSessionRouting(navigatorReady: boolean) {
  const { t } = useTranslation();
  const toast = useToast();
  const expired = useAppSelector((state) => state.session.expired);
  const me = useMe();
  const stage = useSessionStage();
  // Someone who closed the app before giving a name is asked again.
  const handled = useRef<typeof stage>(stage === 'unnamed' ? 'signedOut' : stage);

  const follow = useEffectEvent(() => {
    const home = me?.venues.length ? 'VenueTabs' : 'GuestTabs';
    if (stage !== 'signedOut')
      return leaveSignIn(home, stage === 'unnamed' ? 'SignInName' : undefined);
    navigationRef.reset({ routes: [{ name: 'Welcome' }] });
    if (expired) toast.info(t('errors.codes.UNAUTHENTICATED'));
  });

  useEffect(() => {
    if (!navigatorReady || handled.current === stage) return;
    handled.current = stage;
    follow();
  }, [navigatorReady, stage]);
}
