import { View } from 'react-native';
import { haptics } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onPress: () => void;
  label?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  title,
  onPress,
  label = title,
  icon,
  trailingIcon,
  selected,
  role = selected === undefined ? 'button' : 'radio',
  disabled,
}: Props) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  // Many can be ticked at once, and solid ones would make a wall of blue.
  const chosen =
    role === 'checkbox'
      ? { ink: tones.brand.text, style: styles.ticked }
      : { ink: colors.onLink, style: styles.selected };
  const enabledInk = selected ? chosen.ink : colors.text;
  const ink = disabled ? colors.quiet : enabledInk;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : !!selected}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.pill, selected && chosen.style, disabled && styles.disabled]}>
        {icon && <Icon name={icon} size={16} color={selected || disabled ? ink : colors.link} />}
        <Text variant="captionStrong" color={ink}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.full },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xxs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.link, borderColor: colors.link },
  ticked: { backgroundColor: colors.brandTint, borderColor: colors.link },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.sunken, opacity: 0.7 },
}));
