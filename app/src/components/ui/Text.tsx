import { Text as NativeText, type TextProps } from 'react-native';
import type { Theme, Tone } from '../../utils/theme';
import { useTheme } from './ThemeProvider';

const BODY_SIZE = 15;

export type TextTone = Tone | 'default' | 'secondary' | 'quiet' | 'link' | 'onFill';

export function inkOf({ colors, tones }: Theme, tone: TextTone) {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'danger':
      return colors.dangerText;
    case 'secondary':
    case 'quiet':
    case 'link':
    case 'onFill':
      return colors[tone];
    default:
      return tones[tone].text;
  }
}

/** Body text may double. Headings gain as many points as it does: doubled, their words would break. */
const growthLimit = (fontSize: number) => (fontSize > BODY_SIZE ? 1 + BODY_SIZE / fontSize : 2);

interface Props extends TextProps {
  variant?: keyof Theme['type'];
  tone?: TextTone;
  color?: string;
  align?: 'left' | 'center' | 'right';
  heading?: boolean;
  /** Takes the room left in a row, and wraps inside it. */
  flex?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  color,
  align,
  heading,
  flex,
  style,
  ...rest
}: Props) {
  const theme = useTheme();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={growthLimit(theme.type[variant].fontSize)}
      style={[
        theme.type[variant],
        { color: color ?? inkOf(theme, tone), textAlign: align },
        flex ? { flex: 1, minWidth: 0 } : { flexShrink: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
