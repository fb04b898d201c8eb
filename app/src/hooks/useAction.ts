import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast, type Question } from '../components/ui';
import { failureSentence } from '../i18n/failureSentence';
import { asFailure, type Failure } from '../services/api';
import { useOnline } from './useOnline';
import { useRequireSignIn } from './useRequireSignIn';

interface Options<Args extends unknown[]> {
  /** Asked first. Unless the person agrees, nothing is sent. */
  confirm?: Question | ((...args: Args) => Question);
  /** Return true when the screen shows the failure itself; otherwise it becomes a toast. */
  onFailure?: (failure: Failure) => boolean | void;
  /** For the steps of sign-in, which need no account and may be tried with no signal. */
  beforeSignIn?: boolean;
}

/** A write behind a button: needs an account and a connection, and is never sent twice at once. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { confirm, onFailure, beforeSignIn }: Options<NoInfer<Args>> = {},
) {
  const { t } = useTranslation();
  const toast = useToast();
  const ask = useConfirm();
  const requireSignIn = useRequireSignIn();
  const offline = !useOnline() && !beforeSignIn;
  const [busy, setBusy] = useState(false);
  // A second tap can land before `busy` has been drawn.
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) return;
    if (offline) return toast.info(t('common.offline.action'));
    if (!beforeSignIn && !requireSignIn()) return;

    running.current = true;
    try {
      const question = typeof confirm === 'function' ? confirm(...args) : confirm;
      if (question && !(await ask(question))) return;
      setBusy(true);
      await action(...args);
    } catch (error) {
      if (!onFailure?.(asFailure(error))) toast.error(failureSentence(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, offline };
}
