import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ui';

/** Hands a link to another app, and says so when the phone has none for it. */
export function useOpenOutside() {
  const { t } = useTranslation();
  const toast = useToast();
  return (url: string) => void openURL(url).catch(() => toast.error(t('discover.route.failed')));
}
