import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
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

type Asked = Question & { resolve: (confirmed: boolean) => void };

const { Provider, useSend, useMessage } = createChannel<Asked>();

export const ConfirmProvider = Provider;

/** Resolves to false when the question is dismissed or replaced, or when its screen is left. */
export function useConfirm() {
  const send = useSend();
  const screen = useContext(NavigationContext);
  return useCallback(
    (question: Question) => {
      const replaceWith = (next: Asked | null) =>
        send((unanswered) => {
          unanswered?.resolve(false);
          return next;
        });
      const stopWatching = screen?.addListener('blur', () => replaceWith(null));
      return new Promise<boolean>((resolve) => replaceWith({ ...question, resolve })).finally(() =>
        stopWatching?.(),
      );
    },
    [send, screen],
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
