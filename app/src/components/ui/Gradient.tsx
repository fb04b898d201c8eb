import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import type { Theme } from '../../utils/theme';
import { useTheme } from './ThemeProvider';

export type GradientName = keyof Theme['gradients'];

interface Props extends ViewProps {
  name: GradientName;
  vertical?: boolean;
}

export function Gradient({ name, vertical, ...rest }: Props) {
  const { gradients } = useTheme();
  return (
    <LinearGradient colors={gradients[name]} start={[0, 0]} end={[vertical ? 0 : 1, 1]} {...rest} />
  );
}
