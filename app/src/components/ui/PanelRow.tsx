import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../utils/theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  value?: string;
  onPress?: () => void;
  label?: string;
  /** Makes the row one choice among several. */
  selected?: boolean;
  disabled?: boolean;
  /** Lies outside the pressable area, so it may hold buttons. */
  trailing?: ReactNode;
}

export function PanelRow({ value, onPress, label, selected, disabled, trailing, ...row }: Props) {
  const choice = selected !== undefined;
  const content = (
    <RowContent {...row} value={value}>
      {choice && (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={selected ? 'link' : 'quiet'}
        />
      )}
      {onPress && !choice && !trailing && <Icon name="chevron-forward" size={18} tone="quiet" />}
    </RowContent>
  );

  return (
    <Row gap="none">
      {onPress ? (
        <Touchable
          role={choice ? 'radio' : 'button'}
          aria-checked={selected}
          label={label ?? [row.title, row.subtitle, value].filter(Boolean).join(', ')}
          disabled={disabled}
          onPress={() => onPress()}
          style={[styles.main, disabled && styles.disabled]}
        >
          {content}
        </Touchable>
      ) : (
        <Stack flex>{content}</Stack>
      )}
      {!!trailing && (
        <Row gap="none" style={!row.flush && styles.trailing}>
          {trailing}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  disabled: { opacity: 0.5 },
  trailing: { paddingRight: space.sm },
});
