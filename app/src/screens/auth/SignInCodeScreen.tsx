import { limits } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResendButton } from '../../components/auth/ResendButton';
import { SignInStep } from '../../components/auth/SignInStep';
import { Button, CodeBoxes } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { currentLanguage } from '../../i18n';
import { failureSentence } from '../../i18n/failureSentence';
import type { ScreenProps } from '../../navigation/types';
import { useSignInMutation } from '../../services/api/session';
import { useAppDispatch } from '../../store/hooks';
import { signedIn } from '../../store/session';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  function changeCode(typed: string) {
    setCode(typed);
    setError(undefined);
  }

  const confirm = useAction(
    async (typed: string) => {
      setError(undefined);
      dispatch(
        signedIn(await signIn({ email, code: typed, language: currentLanguage() }).unwrap()),
      );
    },
    {
      beforeSignIn: true,
      onFailure(failure) {
        setError(failureSentence(failure));
        return true;
      },
    },
  );

  return (
    <SignInStep
      icon="mail-unread"
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
      footer={
        <Button
          size="lg"
          title={t('auth.code.confirm')}
          loading={confirm.busy}
          disabled={code.length < limits.signInCodeLength}
          onPress={() => confirm.run(code)}
        />
      }
    >
      <CodeBoxes
        autoFocus
        label={t('auth.code.label')}
        value={code}
        error={error}
        onChange={changeCode}
        onComplete={confirm.run}
      />
      <ResendButton email={email} onSent={() => changeCode('')} />
    </SignInStep>
  );
}
