import Ionicons from '@expo/vector-icons/Ionicons';
import { inkOf, type TextTone } from './Text';
import { useTheme } from './ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

export function Icon({ name, size = 20, tone = 'default', color }: Props) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? inkOf(theme, tone)} />;
}
