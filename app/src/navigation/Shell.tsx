import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { CrashBoundary } from '../components/shell/CrashBoundary';
import { KeepTickets } from '../components/shell/KeepTickets';
import { OfflineBanner } from '../components/shell/OfflineBanner';
import { UiProvider, useTheme } from '../components/ui';
import { useConnectionWatch } from '../hooks/useConnectionWatch';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useSignedIn } from '../hooks/useMe';
import { useGetMeQuery } from '../services/api/session';
import type { PushService } from '../services/push';
import { useAppSelector } from '../store/hooks';
import { RootNavigator } from './RootNavigator';
import { usePush } from './usePush';
import { useSessionRouting } from './useSessionRouting';

const banner = <OfflineBanner />;

/** What goes on behind every screen. It has no children, so its updates redraw none of them. */
function Backstage({ push, navigatorReady }: { push?: PushService; navigatorReady: boolean }) {
  const { dark, colors } = useTheme();
  useConnectionWatch();
  useLanguageSync();
  useGetMeQuery(undefined, { skip: !useSignedIn() });
  useSessionRouting(navigatorReady);
  usePush(push, navigatorReady);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  useEffect(() => hideSplash(), []);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
}

export function Shell({ push }: { push?: PushService }) {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const [navigatorReady, setNavigatorReady] = useState(false);
  return (
    <UiProvider appearance={appearance} banner={banner}>
      <Backstage push={push} navigatorReady={navigatorReady} />
      <CrashBoundary>
        <RootNavigator onReady={() => setNavigatorReady(true)} />
        <KeepTickets />
      </CrashBoundary>
    </UiProvider>
  );
}
