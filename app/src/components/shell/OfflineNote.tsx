import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { Text } from '../ui';

/** Goes beside a button that is disabled offline, to say why. */
export function OfflineNote() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Text variant="captionStrong" tone="secondary" align="center">
      {t('common.offline.action')}
    </Text>
  );
}
