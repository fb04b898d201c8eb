import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../utils/format';
import { haptics } from './haptics';
import { Icon } from './Icon';
import { Row } from './Stack';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const SCALE = [1, 2, 3, 4, 5];

function glyph(value: number, star: number) {
  if (value >= star - 0.25) return 'star';
  return value >= star - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spoken = formatNumber(value, Number.isInteger(value) ? 0 : 1);
  return (
    <Row accessible role="img" aria-label={t('ui.rating', { value: spoken })} style={styles.tight}>
      {SCALE.map((star) => (
        <Icon key={star} name={glyph(value, star)} size={size} color={colors.star} />
      ))}
    </Row>
  );
}

interface InputProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

export function StarsInput({ label, value, onChange }: InputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} gap="xxs" justify="center">
      {SCALE.map((star) => (
        <Touchable
          key={star}
          role="radio"
          label={t('ui.stars', { count: star })}
          aria-checked={star === value}
          onPress={() => {
            haptics.select();
            onChange(star);
          }}
          style={styles.target}
        >
          <Icon
            name={glyph(value, star)}
            size={36}
            color={star <= value ? colors.star : colors.quiet}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tight: { gap: 2 },
  target: { alignItems: 'center', justifyContent: 'center' },
});
