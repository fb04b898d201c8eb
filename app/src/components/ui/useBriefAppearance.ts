import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../utils/theme';

const FADE = { duration: motion.fast };

/** Rises from 0 to 1 for each new `subject`, and falls back just before its lifetime ends. */
export function useBriefAppearance(subject: object, lifetime: number) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, FADE));
    const timer = setTimeout(() => progress.set(withTiming(0, FADE)), lifetime - FADE.duration);
    return () => clearTimeout(timer);
  }, [subject, lifetime, progress]);
  return progress;
}
