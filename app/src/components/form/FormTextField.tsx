import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';

/** How what is typed becomes the form's value. */
const readers = {
  text: (text: string) => text,
  optionalText: (text: string) => (text.trim() ? text : null),
  integer: (text: string) => (/\d/.test(text) ? Number(text.replace(/\D/g, '').slice(0, 9)) : null),
};

interface Props<Input extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  kind?: keyof typeof readers;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  kind = 'text',
  onChangeText,
  ...input
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      inputMode={kind === 'integer' ? 'numeric' : undefined}
      onBlur={field.onBlur}
      {...input}
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(readers[kind](text));
        onChangeText?.(text);
      }}
    />
  );
}
