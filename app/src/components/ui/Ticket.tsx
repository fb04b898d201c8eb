import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Tone } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { PressArea, type OptionalPress } from './PressArea';
import { Row } from './Stack';
import { Text } from './Text';
import { makeStyles, useTheme } from './ThemeProvider';

const NOTCH = 11;

type Props = OptionalPress & {
  /** Below the perforation and outside the pressable area, so it may hold buttons. */
  stub: ReactNode;
  footer?: { title: string; icon?: IconName; tone?: Tone } | null;
  children: ReactNode;
};

export function Ticket({ stub, footer, children, ...press }: Props) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const strip = tones[footer?.tone ?? 'brand'];
  return (
    <View>
      <View style={[styles.half, styles.upper]}>
        <PressArea {...press} style={styles.section}>
          {children}
        </PressArea>
      </View>
      <View aria-hidden style={styles.perforation}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.edge}
            strokeWidth={1.5}
            strokeDasharray="5 6"
          />
        </Svg>
        <View style={[styles.notch, { left: -NOTCH }]} />
        <View style={[styles.notch, { right: -NOTCH }]} />
      </View>
      <View style={[styles.half, styles.lower]}>
        <View style={styles.section}>{stub}</View>
        {footer && (
          <Row justify="center" style={[styles.footer, { backgroundColor: strip.background }]}>
            {footer.icon && <Icon name={footer.icon} size={16} color={strip.text} />}
            <Text variant="captionStrong" color={strip.text}>
              {footer.title}
            </Text>
          </Row>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  half: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  upper: { borderBottomWidth: 0, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lower: {
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  section: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  perforation: {
    zIndex: 1,
    height: NOTCH * 2,
    marginVertical: -NOTCH,
    paddingHorizontal: space.lg,
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  notch: {
    position: 'absolute',
    top: 0,
    width: NOTCH * 2,
    height: NOTCH * 2,
    borderRadius: NOTCH,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  footer: { paddingHorizontal: space.md, paddingVertical: 10 },
}));
