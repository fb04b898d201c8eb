import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList's `CellRendererComponent`. A cell's size is reported a moment late, and the list throws
 * if it has shrunk past that cell meanwhile. This reports only for the row that the cell shows now.
 */
export function ListCell({ onLayout, ...cell }: ViewProps) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...cell} onLayout={(event) => report.current?.(event)} />;
}
