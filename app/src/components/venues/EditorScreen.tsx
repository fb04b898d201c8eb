import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../form';
import type { Submission } from '../form/useSubmitForm';
import { Screen } from '../ui';

interface Props extends ComponentProps<typeof Screen> {
  form: Submission;
  uploading?: boolean;
  /** Leaves an empty state's own action as the only one. */
  nothingToSave?: boolean;
}

export function EditorScreen({ form, uploading, nothingToSave, ...screen }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      scroll
      {...screen}
      footer={
        !nothingToSave && <SubmitButton form={form} title={t('common.save')} disabled={uploading} />
      }
    />
  );
}
