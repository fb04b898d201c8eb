import { View } from 'react-native';
import type { Tone } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'brand', size = 40, round }: Props) {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (round ? 0.5 : 0.3),
        backgroundColor: tones[tone].background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} tone={tone === 'brand' ? 'link' : tone} />
    </View>
  );
}
