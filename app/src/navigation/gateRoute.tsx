import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '../components/shell/CrashBoundary';
import { SignInPrompt } from '../components/shell/SignInPrompt';
import { EmptyState, Screen } from '../components/ui';
import { useManagedVenue } from '../hooks/useManagedVenue';
import { useSignedIn } from '../hooks/useMe';
import { openTab } from './actions';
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

/** A host who follows a link here is told why, and not shown a form that the server would refuse. */
function OwnerGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  if (useManagedVenue().role === 'owner') return children;
  return (
    <Screen scroll>
      <EmptyState
        icon="lock-closed"
        title={t('venues.ownerOnly')}
        action={{ title: t('floor.tonight.openBook'), onPress: () => openTab('DayBook') }}
      />
    </Screen>
  );
}

/** Outermost first. */
const gates = {
  anyone: [],
  signedIn: [SignedInGate],
  staff: [SignedInGate, StaffGate],
  owner: [SignedInGate, StaffGate, OwnerGate],
};

/** The layout of every screen: it applies the route's `access`, and contains a crash. */
export function gateRoute({ route, children }: { route: { name: string }; children: ReactNode }) {
  const { access } = routes[route.name as ScreenName];
  const screen = gates[access ?? 'anyone'].reduceRight(
    (inner, Gate) => <Gate>{inner}</Gate>,
    children,
  );
  return <CrashBoundary>{screen}</CrashBoundary>;
}
