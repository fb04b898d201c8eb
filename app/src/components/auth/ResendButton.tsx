import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { usePhoneClock } from '../../hooks/useNow';
import { currentLanguage } from '../../i18n';
import { useRequestSignInCodeMutation } from '../../services/api/session';
import { Button, Text, useToast } from '../ui';

const WAIT_SECONDS = 30;

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [requestCode] = useRequestSignInCodeMutation();
  const [sentAt, setSentAt] = useState(Date.now);
  const waited = Math.max(0, Math.round((usePhoneClock(1000) - sentAt) / 1000));

  const resend = useAction(
    async () => {
      await requestCode({ email, language: currentLanguage() }).unwrap();
      setSentAt(Date.now());
      toast.success(t('auth.code.resent'));
      onSent();
    },
    { beforeSignIn: true },
  );

  return waited < WAIT_SECONDS ? (
    <Text tone="quiet" align="center">
      {t('auth.code.resendIn', { seconds: WAIT_SECONDS - waited })}
    </Text>
  ) : (
    <Button
      variant="ghost"
      icon="refresh"
      title={t('auth.code.resend')}
      loading={resend.busy}
      onPress={resend.run}
    />
  );
}
