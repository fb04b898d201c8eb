import Svg, { Circle, Path } from 'react-native-svg';
import { Gradient } from './Gradient';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

const NAME = 'Partiu';

/** A "P" whose stem ends like a map pin, as in assets/mark.svg. */
const MARK = 'M28 43a24 24 0 1 1 24 24h-3L33.2 82.3c-1.9 1.8-5.2.5-5.2-2.2Z';

interface Props {
  size?: number;
  wordmark?: 'beside' | 'below';
}

export function Logo({ size = 40, wordmark }: Props) {
  const { colors, shadows } = useTheme();
  return (
    <Stack
      accessible
      role="img"
      aria-label={NAME}
      align="center"
      style={wordmark === 'beside' && { flexDirection: 'row' }}
    >
      <Gradient name="brand" style={{ borderRadius: size * 0.28, boxShadow: shadows.brand }}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={MARK} fill={colors.onFill} />
          <Circle cx={52} cy={43} r={10.5} fill={colors.points} />
        </Svg>
      </Gradient>
      {wordmark && (
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{ letterSpacing: 6, marginRight: -6 }}
        >
          {NAME.toUpperCase()}
        </Text>
      )}
    </Stack>
  );
}
