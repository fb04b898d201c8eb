import { createContext, useContext, type ReactNode } from 'react';
import { createRoster } from './createRoster';

const { useRoster: useOpenSheets } = createRoster();

export const OverlaysContext = createContext<ReactNode>(null);

/**
 * A sheet is a native window that covers the app's own, so toasts, confirmations and celebrations
 * are drawn by the host in the topmost open sheet, or by the root's when none is open.
 */
export function OverlayHost({ root }: { root?: boolean }) {
  const overlays = useContext(OverlaysContext);
  const { id, members } = useOpenSheets(!root);
  return members.at(-1) === (root ? undefined : id) ? overlays : null;
}
