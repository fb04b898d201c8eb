import { field } from '@partiu/contract';
import { usePreventRemove } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SignInStep } from '../../components/auth/SignInStep';
import { TermsConsent } from '../../components/auth/TermsConsent';
import { FormTextField, SubmitButton, useSubmitForm } from '../../components/form';
import { Button } from '../../components/ui';
import { useSignOut } from '../../hooks/useSignOut';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateMeMutation } from '../../services/api/session';
import { useAppStore } from '../../store/hooks';

const schema = z.object({
  displayName: field.line(),
  acceptTerms: z.boolean().pipe(z.literal(true)),
});

export function SignInNameScreen({ navigation }: ScreenProps<'SignInName'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const signOut = useSignOut();
  const [updateMe] = useUpdateMeMutation();
  const form = useSubmitForm({
    schema,
    defaultValues: { displayName: '', acceptTerms: false },
    send: (profile) => updateMe(profile).unwrap(),
    askBeforeLeaving: false,
  });
  const consent = useController({ control: form.control, name: 'acceptTerms' });

  // The ways out are finishing and signing out: Back would skip the terms.
  usePreventRemove(true, ({ data }) => {
    // Read from the store, because the move on can come before this screen has been redrawn.
    if (store.getState().session.user?.displayName === '') void form.trigger();
    else navigation.dispatch(data.action);
  });

  return (
    <SignInStep
      icon="happy"
      title={t('auth.name.title')}
      message={t('auth.name.message')}
      onBack={null}
      footer={<SubmitButton form={form} title={t('auth.name.finish')} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.name.label')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
      />
      <TermsConsent
        accepted={consent.field.value}
        onChange={consent.field.onChange}
        missing={consent.fieldState.invalid}
      />
      <Button variant="ghost" title={t('auth.name.otherAccount')} onPress={signOut} />
    </SignInStep>
  );
}
