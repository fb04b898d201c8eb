import { useTranslation } from 'react-i18next';
import { failureSentence } from '../../i18n/failureSentence';
import { asFailure } from '../../services/api';
import { NotFoundState } from '../shell/NotFoundState';
import { EmptyState } from '../ui';

export function FailureState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const { code } = asFailure(error);
  // The server calls an id that a damaged link has cut short invalid.
  if (code === 'NOT_FOUND' || code === 'INVALID_INPUT') return <NotFoundState />;

  const retry = { title: t('common.retry'), icon: 'refresh', onPress: onRetry } as const;
  return code === 'OFFLINE' ? (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('common.failed.title')}
      message={failureSentence(error)}
      action={retry}
    />
  );
}
