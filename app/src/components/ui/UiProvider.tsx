import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CelebrationOverlay, CelebrationProvider } from './Celebration';
import { ConfirmOverlay, ConfirmProvider } from './Confirm';
import { OverlayHost, OverlaysContext } from './OverlayHost';
import { BannerContext } from './ScreenBanner';
import { ThemeProvider, type Appearance } from './ThemeProvider';
import { ToastOverlay, ToastProvider } from './Toast';

const overlays = (
  <>
    <CelebrationOverlay />
    <ToastOverlay />
    <ConfirmOverlay />
  </>
);

interface Props {
  appearance: Appearance;
  /** Drawn under the top bar of every screen. */
  banner?: ReactNode;
  children: ReactNode;
}

export function UiProvider({ appearance, banner, children }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={appearance}>
          <ToastProvider>
            <ConfirmProvider>
              <CelebrationProvider>
                <OverlaysContext value={overlays}>
                  <BannerContext value={banner}>{children}</BannerContext>
                  <OverlayHost root />
                </OverlaysContext>
              </CelebrationProvider>
            </ConfirmProvider>
          </ToastProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
