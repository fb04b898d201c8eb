import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, radius, space, type Tone } from '../../utils/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useAnnouncement } from './useAnnouncement';
import { useTabBarClearance } from './useTabBarClearance';

/** The share of the window that lies above the icon, where the screen's header leaves it free. */
const HEADROOM = 0.24;

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { title: string; onPress: () => void; icon?: IconName; loading?: boolean };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'brand', action, children }: Props) {
  const { background } = useTheme().tones[tone];
  const isTrouble = tone === 'danger' || tone === 'warning';
  useAnnouncement(isTrouble ? title : undefined);
  return (
    <Levelled>
      <View style={styles.circle}>
        <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: background }]} />
        <IconTile round icon={icon} tone={tone} size={88} />
      </View>
      <Stack gap="xs" role={isTrouble ? 'alert' : undefined} style={styles.words}>
        <Text heading variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Levelled>
  );
}

/** Starts its content at one height on every screen. Headers differ, so it counts from the bottom. */
function Levelled({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  const rise = height * (1 - HEADROOM) - useTabBarClearance();
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <View style={[styles.frame, height >= layout.tallScreen && styles.roomy]}>
      <View style={[styles.room, { maxHeight: Math.max(rise, contentHeight) }]}>
        <Stack
          gap="lg"
          align="center"
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        >
          {children}
        </Stack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: space.xxs,
    paddingHorizontal: space.sm,
  },
  roomy: { paddingTop: space.xxl },
  room: { flexGrow: 1 },
  circle: { width: 120, height: 120, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.full, opacity: 0.45 },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180 },
});
