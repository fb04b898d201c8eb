import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  /** Leaves room for a time, and lines up with another stepper that shows one. */
  wide?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  wide,
}: Props) {
  const { t } = useTranslation();

  function move(by: number) {
    const next = Math.min(max, Math.max(min, value + by));
    onChange(next);
    AccessibilityInfo.announceForAccessibility(format(next));
  }

  return (
    <Row role="group" aria-label={label} gap="xxs">
      <IconButton
        icon="remove"
        tone="link"
        label={t('ui.decrease', { label })}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Text variant="heading" align="center" style={[styles.value, wide && styles.wide]}>
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        tone="link"
        label={t('ui.increase', { label })}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40, fontVariant: ['tabular-nums'] },
  wide: { minWidth: 72 },
});
