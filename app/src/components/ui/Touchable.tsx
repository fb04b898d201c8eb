import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout } from '../../utils/theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({ label, role = 'button', style, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.target, minWidth: layout.target },
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
});
