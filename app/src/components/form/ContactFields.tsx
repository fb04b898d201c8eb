import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { FormTextField } from './FormTextField';

interface Contact {
  fullName?: string | null;
  phone?: string | null;
}

type Form<Input extends FieldValues, Output = Input> = Pick<
  UseFormReturn<Input, unknown, Output>,
  'control' | 'getValues' | 'resetField'
>;

/**
 * The optional full name and phone of a booking or a list. Leave both out of the form's defaults:
 * they fill in from the account, also for someone who signs in halfway through.
 */
export function ContactFields<Input extends Contact, Output>(props: { form: Form<Input, Output> }) {
  const { t } = useTranslation();
  // react-hook-form's types cannot say "any form with at least these fields".
  const { control, getValues, resetField } = props.form as unknown as Form<Contact>;
  const me = useMe();

  useEffect(() => {
    for (const name of ['fullName', 'phone'] as const) {
      if (me?.[name] && getValues(name) === undefined) resetField(name, { defaultValue: me[name] });
    }
  }, [me, getValues, resetField]);

  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        kind="optionalText"
        label={t('reservations.contact.fullName')}
        hint={t('reservations.contact.fullNameHint')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={t('reservations.contact.phone')}
        hint={t('reservations.contact.phoneHint')}
        icon="call-outline"
        autoComplete="tel"
      />
    </>
  );
}
