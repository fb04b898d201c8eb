import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { withSentences } from '../../i18n/withSentences';
import type { Failure } from '../../services/api';
import { focusFirstInvalid } from './useInput';

interface Options<Input extends FieldValues, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  send: (values: Output) => Promise<Saved>;
  /** Leave the screen here, not in `send`, or the form will ask about unsaved changes. */
  onSaved?: (saved: Saved, values: Output) => void;
  askBeforeLeaving?: boolean;
  beforeSignIn?: boolean;
}

export interface Submission {
  submit: () => void;
  busy: boolean;
  offline: boolean;
  failure: Failure | null;
}

/** react-hook-form, checked by a schema and sent like any other action. */
export function useSubmitForm<Input extends FieldValues, Output, Saved>({
  schema,
  defaultValues,
  send,
  onSaved,
  askBeforeLeaving = true,
  beforeSignIn,
}: Options<Input, Output, Saved>) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(withSentences(schema)),
    defaultValues,
    shouldFocusError: false,
  });
  const [failure, setFailure] = useState<Failure | null>(null);
  const withoutAsking = useLeaveGuard(askBeforeLeaving && form.formState.isDirty);

  const { run, busy, offline } = useAction(
    async (values: Output) => {
      setFailure(null);
      const saved = await send(values);
      form.reset(form.getValues());
      withoutAsking(() => onSaved?.(saved, values));
    },
    {
      beforeSignIn,
      onFailure(refused) {
        setFailure(refused);
        return true;
      },
    },
  );

  const submit = () =>
    void form.handleSubmit(
      (values) => run(values),
      (errors) => focusFirstInvalid(form.control, errors),
    )();
  return { ...form, submit, busy, offline, failure, withoutAsking };
}
