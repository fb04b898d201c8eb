import { WIDE_KM } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../utils/format';
import { EmptyState } from '../ui';
import type { VenueSearch } from './useVenueSearch';
import { WidenButton } from './WidenButton';

export function NoVenues({ search }: { search: VenueSearch }) {
  const { t } = useTranslation();
  const { narrowed, radius, clear } = search;
  const state = narrowed
    ? {
        title: t('discover.empty.noMatch'),
        message: t('discover.empty.loosen'),
        action: { title: t('discover.empty.clear'), onPress: clear },
      }
    : {
        title: t('discover.empty.area', { distance: formatDistance(radius) }),
        message: t(radius < WIDE_KM ? 'discover.empty.widen' : 'discover.empty.move'),
      };
  return (
    <EmptyState icon={narrowed ? 'search' : 'compass'} {...state}>
      <WidenButton search={search} />
    </EmptyState>
  );
}
