import { OverlayHost } from './OverlayHost';
import { SheetWindow, type SheetProps } from './SheetWindow';

export function Sheet(props: SheetProps) {
  return <SheetWindow {...props} overlay={<OverlayHost />} />;
}
