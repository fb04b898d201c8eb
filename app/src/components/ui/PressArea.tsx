import { View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

export type OptionalPress =
  { onPress: (() => void) | undefined; label: string } | { onPress?: undefined; label?: undefined };

type Props = Pick<ViewProps, 'style' | 'testID' | 'children'> & {
  onPress?: () => void;
  label?: string;
};

/** The body of a part that may or may not be pressable. */
export function PressArea({ onPress, label, ...rest }: Props) {
  return onPress && label !== undefined ? (
    <Touchable label={label} onPress={() => onPress()} {...rest} />
  ) : (
    <View {...rest} />
  );
}
