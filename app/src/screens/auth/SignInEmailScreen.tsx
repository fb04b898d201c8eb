import { endpoints } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { SignInStep } from '../../components/auth/SignInStep';
import { FormTextField, SubmitButton, useSubmitForm } from '../../components/form';
import { currentLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useRequestSignInCodeMutation } from '../../services/api/session';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>) {
  const { t } = useTranslation();
  const [requestCode] = useRequestSignInCodeMutation();
  const form = useSubmitForm({
    schema: endpoints.requestSignInCode.input,
    defaultValues: { email: '' },
    send: ({ email }) => requestCode({ email, language: currentLanguage() }).unwrap(),
    onSaved: (_, { email }) => navigation.navigate('SignInCode', { email }),
    askBeforeLeaving: false,
    beforeSignIn: true,
  });

  return (
    <SignInStep
      icon="at"
      title={t('auth.email.title')}
      message={t('auth.email.message')}
      footer={
        <SubmitButton form={form} title={t(form.failure ? 'common.retry' : 'auth.email.send')} />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        icon="mail-outline"
        autoComplete="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </SignInStep>
  );
}
