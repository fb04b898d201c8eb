import { crowdLevels } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { crowdLooks } from '../crowd/crowdLooks';
import { RadiusChips } from '../location/RadiusChips';
import { Button, Chip, ChipRow, Divider, Row, Sheet, Stack, SwitchRow, Text } from '../ui';
import { usualTable, type Filters } from './filters';
import { TableFields } from './TableFields';
import type { VenueSearch } from './useVenueSearch';

interface Props {
  open: boolean;
  onClose: () => void;
  search: VenueSearch;
}

/** Each choice applies at once, so the list is ready when the sheet closes, however it is closed. */
export function FilterSheet({ open, onClose, search }: Props) {
  const { t } = useTranslation();
  const { filters, setFilters, localNow } = search;
  const change = (changes: Filters) => setFilters({ ...filters, ...changes });
  return (
    <Sheet open={open} onClose={onClose} title={t('discover.filters.title')}>
      <Stack gap="xs">
        <SwitchRow
          flush
          icon="calendar"
          title={t('discover.filters.table')}
          subtitle={t('discover.filters.tableHint')}
          value={!!filters.table}
          onChange={(on) => change({ table: on ? usualTable(localNow) : undefined })}
        />
        {filters.table && (
          <TableFields
            value={filters.table}
            onChange={(table) => change({ table })}
            localNow={localNow}
          />
        )}
        <Stack gap="none">
          <Divider />
          <SwitchRow
            flush
            icon="time"
            title={t('discover.filters.openNow')}
            value={!!filters.openNow}
            onChange={(on) => change({ openNow: on || undefined })}
          />
          <Divider />
        </Stack>
        <Row wrap justify="space-between">
          <Text variant="bodyStrong">{t('discover.filters.distance')}</Text>
          <RadiusChips value={search.radius} onChange={search.setRadius} />
        </Row>
        <Text variant="bodyStrong">{t('discover.filters.crowd')}</Text>
        <ChipRow wrap label={t('discover.filters.crowd')}>
          {crowdLevels.map((crowd) => (
            <Chip
              key={crowd}
              icon={crowdLooks[crowd].icon}
              title={t(`discover.crowd.${crowd}`)}
              selected={crowd === filters.crowd}
              role="checkbox"
              onPress={() => change({ crowd: crowd === filters.crowd ? undefined : crowd })}
            />
          ))}
        </ChipRow>
      </Stack>
      <Row gap="sm">
        <Button
          variant="secondary"
          title={t('discover.filters.clear')}
          onPress={() => setFilters({})}
        />
        <Button flex title={t('discover.filters.apply')} onPress={onClose} />
      </Row>
    </Sheet>
  );
}
