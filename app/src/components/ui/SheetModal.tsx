import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View, type AccessibilityRole } from 'react-native';

type Cover = (layer: ReactNode) => void;

const CoverSheetBelow = createContext<Cover | null>(null);

interface Props {
  title: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Lifts a sheet over everything else. On iOS, stacked sheets share the lowest one's modal: when two
 * modals are unmounted together, as by a sign-out or a link, UIKit spends both dismissals on the
 * upper one, and the lower stays to swallow every touch.
 */
export function SheetModal({ title, onRequestClose, children }: Props) {
  const coverSheetBelow = use(CoverSheetBelow);
  const [sheetAbove, setSheetAbove] = useState<ReactNode>(null);
  const layers = (
    <CoverSheetBelow value={setSheetAbove}>
      {children}
      {sheetAbove}
    </CoverSheetBelow>
  );

  if (coverSheetBelow && Platform.OS === 'ios')
    return (
      <Portal to={coverSheetBelow}>
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          {layers}
        </View>
      </Portal>
    );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A browser drops a modal's `role` while another covers it; this older prop stays.
      accessibilityRole={'dialog' as AccessibilityRole}
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      {layers}
    </Modal>
  );
}

function Portal({ to, children }: { to: Cover; children: ReactNode }) {
  useLayoutEffect(() => {
    to(children);
    return () => to(null);
  }, [to, children]);
  return null;
}
