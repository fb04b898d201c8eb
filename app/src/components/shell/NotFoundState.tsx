import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/actions';
import { EmptyState } from '../ui';

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trail-sign"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ title: t('common.notFound.action'), onPress: () => openTab('Discover') }}
    />
  );
}
