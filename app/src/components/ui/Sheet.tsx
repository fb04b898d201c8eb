import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { OverlayHost } from './OverlayHost';
import { SheetWindow, type SheetProps } from './SheetWindow';

/** Like the navigator's `useIsFocused`, which throws outside a screen. */
function useScreenInFront() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        navigation?.addListener('focus', notify),
        navigation?.addListener('blur', notify),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Steps aside while another screen, such as sign-in or a link's target, covers its own. */
export function Sheet({ open, ...props }: SheetProps) {
  const inFront = useScreenInFront();
  return <SheetWindow {...props} open={open && inFront} overlay={<OverlayHost />} />;
}
