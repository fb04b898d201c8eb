import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface Props {
  title: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'sm' | 'md';
}

export function Badge({ title, tone = 'neutral', icon, size = 'md' }: Props) {
  const { text, background } = useTheme().tones[tone];
  const small = size === 'sm';
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, small && styles.small, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={small ? 12 : 14} color={text} />}
        <Text variant={small ? 'micro' : 'captionStrong'} color={text}>
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its word in a column, without overriding a row's alignment.
  hug: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
  },
  small: { paddingHorizontal: space.xs },
});
