import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, radius, space, type Tone } from '../../utils/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useAnnouncement } from './useAnnouncement';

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
  const hasRoom = useWindowDimensions().height >= layout.tallScreen;
  return (
    <Stack gap="lg" align="center" justify="center" style={[styles.frame, hasRoom && styles.roomy]}>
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
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingVertical: space.xxs, paddingHorizontal: space.sm },
  roomy: { minHeight: 380, paddingVertical: space.xxl },
  circle: { width: 120, height: 120, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.full, opacity: 0.45 },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180 },
});
