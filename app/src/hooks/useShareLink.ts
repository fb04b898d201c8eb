import { links } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useToast } from '../components/ui';
import { serverUrl } from '../services/http';

/** Opens the phone's share sheet with a link to the server's page for a venue or an event. */
export function useShareLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return async (kind: 'venue' | 'event', { id, name }: { id: string; name: string }) => {
    const url = serverUrl(`/open/${links[kind](id)}`);
    // Android shares the message alone, so the link goes inside it.
    await Share.share({ message: t('discover.share.message', { name, url }) }).catch(() =>
      toast.error(t('discover.share.failed')),
    );
  };
}
