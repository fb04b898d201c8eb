import type { EventSummary } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDuplicateEventMutation } from '../../services/api/events';
import { formatDate } from '../../utils/format';
import { useToast } from '../ui';

/** It asks first, since guests see the copy at once. */
export function useDuplicateEvent({ id, name }: EventSummary) {
  const { t } = useTranslation();
  const toast = useToast();
  const [duplicateEvent] = useDuplicateEventMutation();

  return useAction(
    async () => {
      const copy = await duplicateEvent({ id }).unwrap();
      toast.success(t('events.duplicate.done', { date: formatDate(copy.date) }));
    },
    {
      confirm: {
        title: t('events.duplicate.title', { name }),
        message: t('events.duplicate.message'),
        confirmTitle: t('events.duplicate.short'),
      },
    },
  );
}
