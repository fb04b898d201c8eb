import { useCallback } from 'react';
import {
  get,
  useController,
  type Control,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

const DOCUMENT_POSITION_FOLLOWING = 4;

const inputsByForm = new WeakMap<object, Map<string, TextInput>>();

function inputsOf(control: object) {
  const inputs = inputsByForm.get(control) ?? new Map<string, TextInput>();
  inputsByForm.set(control, inputs);
  return inputs;
}

/** `useController` for a field that is typed in, whose `ref` also serves `focusFirstInvalid`. */
export function useInput<Input extends FieldValues, Output, Name extends FieldPath<Input>>(
  control: Control<Input, unknown, Output>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  const register = field.ref;
  const ref = useCallback(
    (input: TextInput | null) => {
      register(input);
      if (input) inputsOf(control).set(name, input);
      else inputsOf(control).delete(name);
    },
    [control, name, register],
  );
  return { field: { ...field, ref }, fieldState };
}

/** First on the screen, where react-hook-form would take the first to have been registered. */
export function focusFirstInvalid(control: object, errors: FieldErrors) {
  const [first] = [...inputsOf(control)]
    .flatMap(([name, input]) => (get(errors, name) ? [input] : []))
    .sort((a, b) => (a.compareDocumentPosition(b) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1));
  first?.focus();
}
