import { limits } from '@partiu/contract';
import type { ComponentProps } from 'react';
import type { z } from 'zod';
import { Sheet, useToast } from '../ui';
import { FormTextField } from './FormTextField';
import { SubmitButton } from './SubmitButton';
import { useSubmitForm } from './useSubmitForm';

interface Props extends ComponentProps<typeof Sheet> {
  /** Says whether the reason may be left empty. */
  schema: z.ZodType<{ reason?: string | null }, { reason?: string | null }>;
  label: string;
  hint?: string;
  submitTitle: string;
  doneMessage: string;
  send: (reason: string) => Promise<unknown>;
}

/** Asks why something is being called off. What was typed is still there if the sheet opens again. */
export function ReasonSheet({
  schema,
  label,
  hint,
  submitTitle,
  doneMessage,
  send,
  children,
  ...sheet
}: Props) {
  const toast = useToast();
  const form = useSubmitForm({
    schema,
    defaultValues: { reason: '' },
    askBeforeLeaving: false,
    send: ({ reason }) => send(reason ?? ''),
    onSaved() {
      sheet.onClose();
      toast.success(doneMessage);
    },
  });

  return (
    <Sheet {...sheet}>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={label}
        hint={hint}
        limit={limits.note}
      />
      <SubmitButton form={form} variant="danger" title={submitTitle} />
      {children}
    </Sheet>
  );
}
