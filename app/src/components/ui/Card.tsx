import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Space } from '../../utils/theme';
import { Gradient, type GradientName } from './Gradient';
import { PressArea, type OptionalPress } from './PressArea';
import { makeStyles, useTheme } from './ThemeProvider';

type Props = OptionalPress & {
  padding?: Space;
  gap?: Space;
  gradient?: GradientName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

export function Card({ padding = 'md', gap = 'sm', gradient, style, children, ...rest }: Props) {
  const { gradients, space } = useTheme();
  const styles = useStyles();
  return (
    <PressArea
      {...rest}
      style={[
        styles.card,
        { padding: space[padding], gap: space[gap] },
        gradient && { borderWidth: 0, backgroundColor: gradients[gradient][0] },
        style,
      ]}
    >
      {gradient && (
        <Gradient name={gradient} style={[StyleSheet.absoluteFill, styles.fill]}>
          <View style={styles.ring} />
        </Gradient>
      )}
      {children}
    </PressArea>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  fill: { borderRadius: radius.lg, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -90,
    right: -70,
    width: 220,
    height: 220,
    borderRadius: radius.full,
    borderWidth: 40,
    borderColor: colors.onFill,
    opacity: 0.06,
  },
}));
