import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type Tone } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  points: 'sparkles',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { title: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'brand',
  icon = toneIcons[tone],
  action,
  style,
}: Props) {
  const { text, background } = useTheme().tones[tone];
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : undefined);
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: background }, style]}>
      <View style={styles.icon}>
        <Icon name={icon} color={text} />
      </View>
      <Stack flex gap="none" align="flex-start">
        <Stack gap="none" accessible role={urgent ? 'alert' : undefined} style={styles.words}>
          {!!title && (
            <Text variant="bodyStrong" color={text}>
              {title}
            </Text>
          )}
          <Text variant={title ? 'caption' : 'captionStrong'} color={text}>
            {message}
          </Text>
        </Stack>
        {action && (
          <Touchable label={action.title} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="captionStrong" color={text} style={styles.underlined}>
              {action.title}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: radius.md },
  icon: { paddingVertical: 11 },
  words: { alignSelf: 'stretch', paddingVertical: space.sm },
  action: { justifyContent: 'center', marginTop: -space.md },
  underlined: { textDecorationLine: 'underline' },
});
