import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ui';

/**
 * Asks before the screen closes with unsaved changes. Navigation done inside the function that it
 * returns goes through unasked.
 */
export function useLeaveGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const unguarded = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      unguarded.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmTitle: t('common.discard.confirm'),
        cancelTitle: t('common.discard.cancel'),
        variant: 'danger',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (leave: () => void) => {
    unguarded.current = true;
    leave();
    unguarded.current = false;
  };
}
