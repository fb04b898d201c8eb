import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { motion } from '../../utils/theme';
import { createRoster } from './createRoster';

/** iOS takes a few frames more to remove a modal that React has let go. */
const REMOVAL_MS = 50;

const { read: leavingNow, useRoster: useLeavingSheets } = createRoster();

/**
 * Keeps a sheet mounted while it slides out, and holds the next one back until it is gone:
 * iOS refuses to present a modal beside one that is still on screen.
 */
export function useSheetPresence(open: boolean) {
  const [stage, setStage] = useState<'gone' | 'mounted' | 'removing'>('gone');
  const sliding = stage === 'mounted' && !open;
  const removing = stage === 'removing';
  const { members } = useLeavingSheets(sliding || removing);

  useEffect(() => {
    if (!open || stage !== 'gone' || leavingNow().length > 0) return;
    // A sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    setStage('mounted');
  }, [open, stage, members]);

  useEffect(() => {
    if (!sliding && !removing) return;
    const timer = sliding
      ? setTimeout(() => setStage('removing'), motion.fast)
      : setTimeout(() => setStage('gone'), REMOVAL_MS);
    return () => clearTimeout(timer);
  }, [sliding, removing]);

  return stage === 'mounted';
}
