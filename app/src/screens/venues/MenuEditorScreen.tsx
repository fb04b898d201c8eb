import type { MenuSection } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  Screen,
  SearchField,
  SegmentedTabs,
  useListPadding,
} from '../../components/ui';
import { ItemLine } from '../../components/venues/menu/ItemLine';
import { menuLines, type MenuLine, type Sorting } from '../../components/venues/menu/menuLines';
import { MenuLoader } from '../../components/venues/menu/MenuLoader';
import { SectionLine } from '../../components/venues/menu/SectionLine';

export function MenuEditorScreen() {
  return <MenuLoader>{(sections) => <MenuOutline sections={sections} />}</MenuLoader>;
}

function MenuOutline({ sections }: { sections: MenuSection[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = useListPadding();
  const [search, setSearch] = useState('');
  const [sorting, setSorting] = useState<Sorting>();
  const addSection = {
    icon: 'add',
    title: t('venues.menu.newSection'),
    onPress: () => navigation.navigate('MenuSectionEditor'),
  } as const;

  if (sections.length === 0)
    return (
      <Screen scroll title={t('venues.menu.title')}>
        <EmptyState
          icon="restaurant"
          title={t('venues.menu.empty')}
          message={t('venues.menu.emptyHint')}
          action={addSection}
        />
      </Screen>
    );

  function renderLine({ item: line }: { item: MenuLine }) {
    const { section } = line;
    if (line.kind === 'item')
      return <ItemLine item={line.item} section={section} sorting={sorting === 'items'} />;
    if (line.kind === 'section')
      return (
        <SectionLine section={section} among={sections.length} sorting={sorting === 'sections'} />
      );
    return (
      <Button
        variant="ghost"
        icon="add"
        title={t('venues.menu.newItem')}
        label={`${t('venues.menu.newItem')}: ${section.name}`}
        onPress={() => navigation.navigate('MenuItemEditor', { sectionId: section.id })}
      />
    );
  }

  return (
    <Screen
      title={t('venues.menu.title')}
      actions={
        !sorting && (
          <IconButton
            icon="swap-vertical"
            label={t('venues.menu.sort')}
            onPress={() => setSorting('items')}
          />
        )
      }
      footer={
        sorting ? (
          <Button title={t('common.done')} onPress={() => setSorting(undefined)} />
        ) : (
          <Button {...addSection} variant="secondary" />
        )
      }
    >
      <List
        data={menuLines(sections, search, sorting)}
        renderItem={renderLine}
        keyExtractor={(line) => line.id}
        getItemType={(line) => line.kind}
        contentContainerStyle={padding}
        ListHeaderComponent={
          sorting ? (
            <SegmentedTabs
              label={t('venues.menu.sort')}
              options={(['items', 'sections'] as const).map((value) => ({
                value,
                title: t(`venues.menu.sorting.${value}`),
              }))}
              value={sorting}
              onChange={setSorting}
            />
          ) : (
            <SearchField label={t('venues.menu.search')} value={search} onChangeText={setSearch} />
          )
        }
        ListEmptyComponent={<EmptyState icon="search" title={t('venues.menu.noMatch')} />}
      />
    </Screen>
  );
}
