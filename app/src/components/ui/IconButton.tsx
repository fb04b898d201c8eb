import { ActivityIndicator, View } from 'react-native';
import { CountBubble } from './CountBubble';
import { haptics } from './haptics';
import { Icon, type IconName } from './Icon';
import type { TextTone } from './Text';
import { makeStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain';
  tone?: TextTone;
  color?: string;
  dot?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  onPress,
  variant = 'raised',
  tone,
  color,
  dot,
  loading,
  disabled,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      style={[styles.centre, disabled && styles.disabled]}
    >
      <View style={[styles.centre, variant === 'raised' && styles.raised]}>
        {loading ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : (
          <Icon name={icon} tone={tone} color={color} />
        )}
      </View>
      {dot && <CountBubble style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ buttons, colors, radius }) => ({
  centre: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  raised: {
    width: 40,
    height: 40,
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.border,
    borderBottomColor: buttons.secondary.edge,
  },
  disabled: { opacity: 0.4 },
  dot: { top: -1, right: -1 },
}));
