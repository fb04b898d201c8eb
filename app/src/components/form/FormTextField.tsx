import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';
import { useInput } from './useInput';

const asTyped = (text: string) => text;
const nullIfBlank = (text: string) => (text.trim() ? text : null);
const asInteger = (text: string) =>
  /\d/.test(text) ? Number(text.replace(/\D/g, '').slice(0, 9)) : null;

/** How what is typed becomes the form's value, and the keyboard that it is typed on. */
const kinds = {
  text: { toValue: asTyped, keyboard: {} },
  optionalText: { toValue: nullIfBlank, keyboard: {} },
  integer: { toValue: asInteger, keyboard: { inputMode: 'numeric' } },
  phone: { toValue: nullIfBlank, keyboard: { inputMode: 'tel' } },
  email: {
    toValue: asTyped,
    keyboard: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  },
} as const;

interface Props<Input extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  kind?: keyof typeof kinds;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  kind = 'text',
  onChangeText,
  ...input
}: Props<Input, Output>) {
  const { field, fieldState } = useInput(control, name);
  return (
    <TextField
      {...kinds[kind].keyboard}
      onBlur={field.onBlur}
      {...input}
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(kinds[kind].toValue(text));
        onChangeText?.(text);
      }}
    />
  );
}
