import { useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, type Tone } from '../../utils/theme';
import { Button } from './Button';
import { createChannel } from './createChannel';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { toneIcons } from './Notice';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';
import { useAnnouncement } from './useAnnouncement';
import { useBriefAppearance } from './useBriefAppearance';

const DROP = 200;

interface Toast {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { title: string; onPress: () => void };
}

const readingTime = ({ message, action }: Toast) =>
  Math.max(action ? 6000 : 3500, message.length * 70);

const { Provider, useSend, useMessage } = createChannel(readingTime);

export const ToastProvider = Provider;

export function useToast() {
  const send = useSend();
  return useMemo(
    () => ({
      show: (toast: Toast) => send(toast),
      success: (message: string) => send({ message, tone: 'success' }),
      error: (message: string) => send({ message, tone: 'danger' }),
      info: (message: string) => send({ message }),
    }),
    [send],
  );
}

export function ToastOverlay() {
  const toast = useMessage();
  return toast && <ToastCard toast={toast} />;
}

/** Taps pass through all but its action, since it lies over the top bar's buttons. */
function ToastCard({ toast }: { toast: Toast }) {
  const { message, title, tone = 'brand', icon = toneIcons[tone], action } = toast;
  const styles = useStyles();
  const send = useSend();
  const { top } = useSafeAreaInsets();
  const progress = useBriefAppearance(toast, readingTime(toast));
  const drop = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * DROP }],
  }));
  useAnnouncement(title ? `${title}. ${message}` : message);

  return (
    <Animated.View pointerEvents="box-none" style={[styles.place, { top: top + space.xs }, drop]}>
      <View style={styles.card}>
        <Row
          flex
          gap="sm"
          accessible
          role={tone === 'danger' ? 'alert' : 'status'}
          style={styles.words}
        >
          <IconTile round icon={icon} tone={tone} size={36} />
          <Stack flex gap="none">
            <Text variant="bodyStrong">{title ?? message}</Text>
            {!!title && (
              <Text variant="caption" tone="secondary">
                {message}
              </Text>
            )}
          </Stack>
        </Row>
        {action && (
          <Button
            variant="ghost"
            size="sm"
            title={action.title}
            onPress={() => {
              send(null);
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
  },
  card: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  words: { paddingVertical: space.sm, pointerEvents: 'none' },
}));
