import { createContext, useContext, type ReactNode } from 'react';

export const BannerContext = createContext<ReactNode>(null);

/** Whatever the app wants said on every screen, such as being offline. */
export function ScreenBanner() {
  return useContext(BannerContext);
}
