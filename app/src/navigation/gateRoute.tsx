import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { CrashBoundary } from '../components/shell/CrashBoundary';
import { SignInPrompt } from '../components/shell/SignInPrompt';
import { Screen } from '../components/ui';
import { useSignedIn } from '../hooks/useMe';
import { routes } from './routes';
import { StaffGate } from './StaffGate';
import type { ScreenName } from './types';

/** Opens sign-in over the screen on arrival. Someone who backs out of it finds the prompt. */
function SignedInGate({ children }: { children: ReactNode }) {
  const signedIn = useSignedIn();
  const navigation = useNavigation();
  const onArrival = useEffectEvent(() => {
    if (!signedIn && navigation.isFocused()) navigation.navigate('SignInEmail');
  });
  useEffect(() => onArrival(), []);

  return signedIn ? (
    children
  ) : (
    <Screen scroll>
      <SignInPrompt />
    </Screen>
  );
}

/** The layout of every screen: it applies the route's `access`, and contains a crash. */
export function gateRoute({ route, children }: { route: { name: string }; children: ReactNode }) {
  const { access } = routes[route.name as ScreenName];
  const screen = access === 'staff' ? <StaffGate>{children}</StaffGate> : children;
  return <CrashBoundary>{access ? <SignedInGate>{screen}</SignedInGate> : screen}</CrashBoundary>;
}
