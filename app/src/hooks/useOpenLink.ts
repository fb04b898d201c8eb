import { createContext, use } from 'react';

/** The navigator provides it, because a screen cannot import the table that lists that screen. */
export const OpenLinkContext = createContext<((path: string) => void) | null>(null);

/** Opens a path such as a notification's `link`. */
export function useOpenLink() {
  const openLink = use(OpenLinkContext);
  if (!openLink) throw new Error('useOpenLink works only inside the navigator.');
  return openLink;
}
