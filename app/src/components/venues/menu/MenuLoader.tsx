import type { MenuSection } from '@partiu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useManagedVenue } from '../../../hooks/useManagedVenue';
import { useGetMenuQuery } from '../../../services/api/venues';
import { QueryView } from '../../query';

/** Stands in for an editor's whole screen until the managed venue's menu has loaded. */
export function MenuLoader({ children }: { children: (sections: MenuSection[]) => ReactNode }) {
  const { t } = useTranslation();
  const query = useGetMenuQuery({ id: useManagedVenue().id });
  return (
    <QueryView query={query} screen={{ title: t('venues.menu.title') }}>
      {(menu) => children(menu.items)}
    </QueryView>
  );
}
