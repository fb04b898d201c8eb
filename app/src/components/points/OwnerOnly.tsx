import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { EmptyState, Screen } from '../ui';

/** A host who follows a link here is told why, and not shown a form that the server would refuse. */
export function ownerOnly<Props extends object>(Editor: ComponentType<Props>) {
  return function OwnerOnly(props: Props) {
    const { t } = useTranslation();
    if (useManagedVenue().role === 'owner') return <Editor {...props} />;
    return (
      <Screen scroll>
        <EmptyState
          icon="lock-closed"
          title={t('points.ownerOnly.title')}
          message={t('points.ownerOnly.message')}
        />
      </Screen>
    );
  };
}
