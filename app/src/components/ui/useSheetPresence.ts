import { useEffect, useState } from 'react';
import { motion } from '../../utils/theme';
import { createRoster } from './createRoster';

const { read: leavingNow, useRoster: useLeavingSheets } = createRoster();

/**
 * Keeps a sheet mounted while it slides out, and holds the next one back until then:
 * iOS refuses to present a modal beside one that is still on screen.
 */
export function useSheetPresence(open: boolean) {
  const [mounted, setMounted] = useState(false);
  const leaving = mounted && !open;
  const { members } = useLeavingSheets(leaving);

  useEffect(() => {
    if (open && leavingNow().length === 0) setMounted(true);
  }, [open, members]);

  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => setMounted(false), motion.fast);
    return () => clearTimeout(timer);
  }, [leaving]);

  return mounted;
}
