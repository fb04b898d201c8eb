import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../utils/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { isLargeText } from './isLargeText';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Drops the side padding, for a row outside a panel. */
  flush?: boolean;
}

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  flush,
  value,
  children,
}: RowContentProps & { value?: string; children: ReactNode }) {
  const large = isLargeText();
  return (
    <Row gap="sm" style={[styles.row, !flush && styles.inset]}>
      {icon && !large ? <IconTile icon={icon} tone={tone} size={36} /> : leading}
      <Stack flex gap="none">
        <Text variant="bodyStrong" tone={tone === 'danger' ? 'danger' : 'default'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
        {!!value && large && <Text tone="secondary">{value}</Text>}
      </Stack>
      {!!value && !large && (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: space.sm },
  value: { maxWidth: '40%' },
  inset: { paddingHorizontal: space.md },
});
