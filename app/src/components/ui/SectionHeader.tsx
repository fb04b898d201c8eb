import { StyleSheet } from 'react-native';
import { space } from '../../utils/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  action?: { title: string; onPress: () => void; icon?: IconName; label?: string };
}

export function SectionHeader({ title, subtitle, action }: Props) {
  return (
    <Row gap="sm" justify="space-between">
      <Stack gap="none" style={styles.words}>
        <Text heading variant="heading">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      {action && <Button variant="ghost" size="sm" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  action: { marginHorizontal: -space.sm },
});
