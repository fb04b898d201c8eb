import { limits, parsePrice, priceText } from '@partiu/contract';
import { useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/format';
import { TextField, type TextFieldProps } from '../ui';
import { useInput } from './useInput';

interface Props<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** Reais as typed. The form holds cents, or null while the text is not a price. */
export function FormPriceField<Input extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Input, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useInput(control, name);
  const [text, setText] = useState(Number.isInteger(field.value) ? priceText(field.value) : '');
  const price = parsePrice(text);
  const problem =
    text.trim() && 'problem' in price
      ? t(`venues.price.${price.problem}`, { limit: formatMoney(limits.priceCents) })
      : undefined;

  return (
    <TextField
      prefix="R$"
      inputMode="decimal"
      placeholder={priceText(0)}
      maxLength={16}
      {...input}
      ref={field.ref}
      value={text}
      error={fieldState.error && (problem ?? fieldState.error.message)}
      onChangeText={(typed) => {
        const read = parsePrice(typed);
        setText(typed);
        field.onChange('cents' in read ? read.cents : null);
      }}
      onBlur={() => {
        if ('cents' in price) setText(priceText(price.cents));
        field.onBlur();
      }}
    />
  );
}
