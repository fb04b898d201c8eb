import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { refreshEverything } from '../../services/api/client';
import { useAppDispatch } from '../../store/hooks';
import { EmptyState, Screen } from '../ui';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen scroll testID="crashed">
      <EmptyState
        icon="bandage"
        tone="danger"
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
        action={{ title: t('common.retry'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Around each screen, so that Back and the tabs outlive a crash, and once more around them all. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  // A cached answer may be what the screen could not draw.
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={() => dispatch(refreshEverything())}>
      {children}
    </ErrorBoundary>
  );
}
