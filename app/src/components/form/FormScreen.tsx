import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui';
import { SubmitButton } from './SubmitButton';
import type { Submission } from './useSubmitForm';

interface Props extends ComponentProps<typeof Screen> {
  form: Submission;
  submitTitle?: string;
  /** Holds the button until a photo has arrived. */
  uploading?: boolean;
  /** Leaves an empty state's own action as the only one. */
  nothingToSave?: boolean;
}

/** A screen that is one form, with its button in the sticky bar. */
export function FormScreen({ form, submitTitle, uploading, nothingToSave, ...screen }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      scroll
      {...screen}
      footer={
        !nothingToSave && (
          <SubmitButton form={form} title={submitTitle ?? t('common.save')} disabled={uploading} />
        )
      }
    />
  );
}
