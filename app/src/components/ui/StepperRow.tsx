import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../utils/theme';
import { Row, Stack } from './Stack';
import { Stepper } from './Stepper';
import { Text } from './Text';

interface Props extends Omit<ComponentProps<typeof Stepper>, 'label'> {
  title: string;
  subtitle?: string;
  /** Drops the padding, for a row that is not directly in a panel. */
  flush?: boolean;
}

/** The stepper drops below its title when large text leaves no room beside it. */
export function StepperRow({ title, subtitle, flush, ...stepper }: Props) {
  return (
    <Row justify="space-between" style={!flush && styles.inset}>
      <Stack gap="none" style={styles.words}>
        <Text variant="bodyStrong">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      <Stepper label={title} {...stepper} />
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.sm, paddingLeft: space.md },
  words: { flexShrink: 1 },
});
