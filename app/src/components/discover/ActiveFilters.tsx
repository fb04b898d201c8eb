import { serviceDayOf } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../utils/format';
import { crowdLooks } from '../crowd/crowdLooks';
import { Chip, ChipRow, type IconName } from '../ui';
import type { Filters } from './filters';
import type { VenueSearch } from './useVenueSearch';

/** The sheet's choices stay in sight once it closes, and a tap drops each. */
export function ActiveFilters({
  search: { filters, setFilters, localNow },
}: {
  search: VenueSearch;
}) {
  const { t } = useTranslation();
  const { openNow, crowd, table } = filters;
  if (!openNow && !crowd && !table) return null;

  const chip = (name: keyof Filters, icon: IconName, title: string) => (
    <Chip
      icon={icon}
      title={title}
      trailingIcon="close"
      label={t('discover.filters.remove', { filter: title })}
      onPress={() => setFilters({ ...filters, [name]: undefined })}
    />
  );
  return (
    <ChipRow label={t('discover.filters.title')}>
      {table &&
        chip(
          'table',
          'calendar',
          `${t('reservations.people', { count: table.partySize })} · ${formatDay(table.date, serviceDayOf(localNow))} · ${table.time}`,
        )}
      {openNow && chip('openNow', 'time', t('discover.filters.openNow'))}
      {crowd && chip('crowd', crowdLooks[crowd].icon, t(`discover.crowd.${crowd}`))}
    </ChipRow>
  );
}
