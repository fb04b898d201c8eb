import type { ReactNode, Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { FieldNote } from './FieldNote';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';
import { useFocusRing } from './useFocusRing';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  /** Shows a counter. Text past it is kept, so that a paste is never cut short. */
  limit?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  prefix,
  trailing,
  limit,
  style,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { ring, inputProps } = useFocusRing(input);
  const length = [...(input.value ?? '')].length;

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="captionStrong" tone="secondary">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          input.editable === false && styles.locked,
          ring,
          !!error && styles.invalid,
        ]}
      >
        {icon && <IconTile icon={icon} tone={error ? 'danger' : 'brand'} />}
        {!!prefix && (
          <Text variant="subheading" tone="quiet" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          // iOS lifts a multiline field above the keyboard only if the field does not scroll itself.
          scrollEnabled={!input.multiline}
          {...input}
          {...inputProps}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {!!(error || hint || limit) && (
        <Row align="flex-start">
          <Stack flex>
            <FieldNote error={error} hint={hint} />
          </Stack>
          {!!limit && (
            <Text
              variant="caption"
              tone={length > limit ? 'danger' : 'quiet'}
            >{`${length}/${limit}`}</Text>
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 7,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  locked: { backgroundColor: colors.sunken, borderColor: colors.border },
  invalid: { borderColor: colors.danger },
  prefix: { paddingLeft: space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: 9,
    fontFamily: type.lead.fontFamily,
    fontSize: type.lead.fontSize,
    letterSpacing: type.lead.letterSpacing,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, marginVertical: 14, paddingVertical: 0, textAlignVertical: 'top' },
}));
