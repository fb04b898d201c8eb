import { categories, limits } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { categoryIcons } from '../../utils/categoryIcons';
import { layout } from '../../utils/theme';
import { RadiusChips } from '../location/RadiusChips';
import { Chip, ChipRow, IconButton, Row, SearchField, Stack, Text } from '../ui';
import { ActiveFilters } from './ActiveFilters';
import { FilterSheet } from './FilterSheet';
import type { VenueSearch } from './useVenueSearch';

export function SearchControls({ search }: { search: VenueSearch }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [filtering, setFiltering] = useState(false);
  const { category, setCategory, filters } = search;
  return (
    <Stack gap="xs">
      <SearchField
        label={t('discover.search')}
        value={search.typed}
        onChangeText={search.setTyped}
        maxLength={limits.search}
        trailing={
          <IconButton
            variant="plain"
            icon="options"
            tone="link"
            label={t('discover.filters.title')}
            onPress={() => setFiltering(true)}
          />
        }
      />
      <Stack gap="none">
        <ChipRow label={t('discover.category')}>
          <Chip
            title={t('discover.all')}
            selected={!category}
            onPress={() => setCategory(undefined)}
          />
          {categories.map((each) => (
            <Chip
              key={each}
              icon={categoryIcons[each]}
              title={t(`discover.categories.${each}`)}
              selected={each === category}
              onPress={() => setCategory(each === category ? undefined : each)}
            />
          ))}
        </ChipRow>
        <ActiveFilters search={search} />
      </Stack>
      {height >= layout.tallScreen && (
        <Row wrap justify="space-between">
          <Text heading variant="heading">
            {t(filters.table ? 'discover.withTable' : 'discover.nearest')}
          </Text>
          <RadiusChips value={search.radius} onChange={search.setRadius} />
        </Row>
      )}
      <FilterSheet open={filtering} onClose={() => setFiltering(false)} search={search} />
    </Stack>
  );
}
