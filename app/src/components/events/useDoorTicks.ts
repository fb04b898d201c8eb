import type { DoorEntry } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { failureSentence } from '../../i18n/failureSentence';
import { showArrival, useSetDoorArrivalMutation } from '../../services/api/events';
import { useAppDispatch } from '../../store/hooks';
import { haptics, useToast } from '../ui';

/** A queue does not wait for the network: a tick shows at once, and many can be on their way. */
export function useDoorTicks(eventId: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const online = useOnline();
  const dispatch = useAppDispatch();
  const [setDoorArrival] = useSetDoorArrivalMutation();
  const [sending, setSending] = useState<Record<string, boolean | undefined>>({});

  async function toggle({ id, arrived, fullName, guestName }: DoorEntry) {
    if (!online) return toast.info(t('common.offline.action'));
    if (sending[id] !== undefined) return;
    haptics.select();
    setSending((others) => ({ ...others, [id]: !arrived }));
    try {
      dispatch(showArrival(eventId, await setDoorArrival({ id, arrived: !arrived }).unwrap()));
    } catch (error) {
      toast.show({ tone: 'danger', title: fullName ?? guestName, message: failureSentence(error) });
    } finally {
      setSending((others) => ({ ...others, [id]: undefined }));
    }
  }

  return { sending, toggle };
}
