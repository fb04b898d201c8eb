import type { ComponentProps } from 'react';
import { failureSentence } from '../../i18n/failureSentence';
import { OfflineNote } from '../shell/OfflineNote';
import { Button, Notice, Stack } from '../ui';
import type { Submission } from './useSubmitForm';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress' | 'loading'> {
  form: Submission;
}

export function SubmitButton({ form, disabled, ...button }: Props) {
  const { submit, busy, offline, failure } = form;
  return (
    <Stack gap="xs">
      {offline ? (
        <OfflineNote />
      ) : (
        failure && <Notice tone="danger" message={failureSentence(failure)} />
      )}
      <Button
        size="lg"
        {...button}
        loading={busy}
        disabled={disabled || offline}
        onPress={submit}
      />
    </Stack>
  );
}
