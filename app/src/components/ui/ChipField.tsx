import type { ReactNode } from 'react';
import { ChipGrid } from './ChipGrid';
import { ChipRow } from './ChipRow';
import { FieldNote } from './FieldNote';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  grid?: boolean;
  children: ReactNode;
}

/** Chips with a field's label above them and its note below. */
export function ChipField({ label, grid, children, ...note }: Props) {
  return (
    <Stack gap="xxs">
      <Text aria-hidden variant="captionStrong" tone="secondary">
        {label}
      </Text>
      {grid ? (
        <ChipGrid label={label}>{children}</ChipGrid>
      ) : (
        <ChipRow wrap label={label}>
          {children}
        </ChipRow>
      )}
      <FieldNote {...note} />
    </Stack>
  );
}
