import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { createChannel } from './createChannel';
import { SheetWindow } from './SheetWindow';
import { Stack } from './Stack';

export interface Question {
  title: string;
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  variant?: 'primary' | 'danger' | 'points';
}

const { Provider, useSend, useMessage } = createChannel<
  Question & { resolve: (confirmed: boolean) => void }
>();

export const ConfirmProvider = Provider;

/** Resolves to false when the question is dismissed, or replaced by another. */
export function useConfirm() {
  const send = useSend();
  return useCallback(
    (question: Question) =>
      new Promise<boolean>((resolve) =>
        send((unanswered) => {
          unanswered?.resolve(false);
          return { ...question, resolve };
        }),
      ),
    [send],
  );
}

export function ConfirmOverlay() {
  const { t } = useTranslation();
  const question = useMessage();
  const send = useSend();

  function answer(confirmed: boolean) {
    send(null);
    question?.resolve(confirmed);
  }

  return (
    <SheetWindow
      open={!!question}
      onClose={() => answer(false)}
      title={question?.title ?? ''}
      subtitle={question?.message}
    >
      {question && (
        <Stack>
          <Button
            size="lg"
            variant={question.variant}
            title={question.confirmTitle}
            onPress={() => answer(true)}
          />
          <Button
            size="lg"
            variant="secondary"
            title={question.cancelTitle ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
        </Stack>
      )}
    </SheetWindow>
  );
}
