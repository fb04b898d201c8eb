import type { MenuSection, Venue } from '@partiu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useGetMenuQuery, useGetVenueQuery } from '../../services/api/venues';
import { QueryView, type Query } from '../query/QueryView';
import { EmptyState, Screen } from '../ui';

interface Props<Data> {
  title: string;
  children: (data: Data) => ReactNode;
}

/** A whole screen of the owner's, once its data is there. A host who follows a link to it is told why not. */
export function OwnerView<Data>({ title, query, children }: Props<Data> & { query: Query<Data> }) {
  const { t } = useTranslation();
  if (useManagedVenue().role !== 'owner')
    return (
      <Screen scroll title={title}>
        <EmptyState icon="lock-closed-outline" title={t('venues.ownerOnly')} />
      </Screen>
    );
  return (
    <QueryView query={query} screen={{ title }}>
      {children}
    </QueryView>
  );
}

export function OwnVenue(props: Props<Venue>) {
  const query = useGetVenueQuery({ id: useManagedVenue().id });
  return <OwnerView {...props} query={query} />;
}

export function OwnMenu({ title, children }: Props<MenuSection[]>) {
  const query = useGetMenuQuery({ id: useManagedVenue().id });
  return (
    <OwnerView title={title} query={query}>
      {(menu) => children(menu.items)}
    </OwnerView>
  );
}
