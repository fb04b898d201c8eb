import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../utils/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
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
  children,
}: RowContentProps & { children: ReactNode }) {
  return (
    <Row gap="sm" style={[styles.row, !flush && styles.inset]}>
      {icon ? <IconTile icon={icon} tone={tone} size={36} /> : leading}
      <Stack flex gap="none">
        <Text variant="bodyStrong" tone={tone === 'danger' ? 'danger' : 'default'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: space.sm },
  inset: { paddingHorizontal: space.md },
});
