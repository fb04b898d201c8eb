import { useEffect } from 'react';
import { useToast } from '../components/ui';
import { useSignedIn } from '../hooks/useMe';
import { i18n } from '../i18n';
import { refreshEverything } from '../services/api/client';
import type { PushService } from '../services/push';
import { useAppDispatch } from '../store/hooks';
import { openLink } from './linking';

/** A message refreshes what is on screen and drops in as a toast; a tap opens what it is about. */
export function usePush(push: PushService | undefined, navigatorReady: boolean) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const listening = useSignedIn() && navigatorReady;

  useEffect(() => {
    if (!push || !listening) return;
    const stops = [
      push.onMessage(({ title, body, link }) => {
        dispatch(refreshEverything());
        const action = { title: i18n.t('common.open'), onPress: () => openLink(link) };
        toast.show({ title, message: body, icon: 'notifications', action });
      }),
      push.onOpen(({ link }) => openLink(link)),
      push.register(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [push, listening, dispatch, toast]);
}
