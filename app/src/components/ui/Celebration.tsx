import LottieView from 'lottie-react-native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import confetti from '../../../assets/confetti.json';
import type { Tone } from '../../utils/theme';
import { createChannel } from './createChannel';
import { haptics } from './haptics';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';
import { useAnnouncement } from './useAnnouncement';
import { useBriefAppearance } from './useBriefAppearance';

const LIFETIME = 2000;
const BURST = { width: confetti.w, height: confetti.h };

interface Cheer {
  /** Without one there is only confetti, for a screen that tells the news itself. */
  title?: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

const { Provider, useSend, useMessage } = createChannel<Cheer>(() => LIFETIME);

export const CelebrationProvider = Provider;

export function useCelebration() {
  const send = useSend();
  return useCallback(
    (cheer: Cheer = {}) => {
      haptics.success();
      send(cheer);
    },
    [send],
  );
}

export function CelebrationOverlay() {
  const cheer = useMessage();
  return cheer && <Celebration cheer={cheer} />;
}

function Celebration({ cheer }: { cheer: Cheer }) {
  const { title, message, icon = 'checkmark-circle', tone = 'success' } = cheer;
  const styles = useStyles();
  const still = useReducedMotion();
  const progress = useBriefAppearance(cheer, LIFETIME);
  const dim = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      {!!title && <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, dim]} />}
      {!still && (
        <View aria-hidden style={styles.burst}>
          <LottieView autoPlay loop={false} source={confetti} style={BURST} webStyle={BURST} />
        </View>
      )}
      {!!title && (
        <Animated.View role="status" style={[styles.card, pop]}>
          <IconTile round icon={icon} tone={tone} size={80} />
          <Text variant="title" align="center">
            {title}
          </Text>
          {!!message && (
            <Text tone="secondary" align="center">
              {message}
            </Text>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows, space }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  scrim: { backgroundColor: colors.scrim },
  burst: { position: 'absolute', ...BURST },
  card: {
    width: 280,
    alignItems: 'center',
    gap: space.xs,
    padding: space.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
}));
