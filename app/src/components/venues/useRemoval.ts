import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../ui';

interface Question {
  title: string;
  message?: string;
  confirmTitle: string;
}

/** An action that cannot be undone, and so asks first. */
export function useRemoval(question: Question, remove: () => Promise<unknown>) {
  const confirm = useConfirm();
  return useAction(async () => {
    if (await confirm({ ...question, variant: 'danger' })) await remove();
  });
}
