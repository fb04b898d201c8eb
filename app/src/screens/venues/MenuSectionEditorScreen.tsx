import { endpoints, type MenuSection } from '@partiu/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextField, useSubmitForm } from '../../components/form';
import { Button, Chip, ChipField } from '../../components/ui';
import { MenuLoader } from '../../components/venues/menu/MenuLoader';
import { useAction } from '../../hooks/useAction';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import type { ScreenProps } from '../../navigation/types';
import {
  useCreateMenuSectionMutation,
  useDeleteMenuSectionMutation,
  useUpdateMenuSectionMutation,
} from '../../services/api/venues';
import { NotFoundScreen } from '../shell/NotFoundScreen';

const usualSections = ['snacks', 'starters', 'mains', 'cocktails', 'drinks', 'desserts'] as const;

export function MenuSectionEditorScreen({ route: { params } }: ScreenProps<'MenuSectionEditor'>) {
  return (
    <MenuLoader>
      {(sections) => {
        const section = sections.find(({ id }) => id === params?.id);
        if (params?.id && !section) return <NotFoundScreen />;
        return <SectionForm sections={sections} section={section} />;
      }}
    </MenuLoader>
  );
}

function SectionForm({ sections, section }: { sections: MenuSection[]; section?: MenuSection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const venue = useManagedVenue();
  const [createSection] = useCreateMenuSectionMutation();
  const [updateSection] = useUpdateMenuSectionMutation();
  const [deleteSection] = useDeleteMenuSectionMutation();

  const form = useSubmitForm({
    schema: endpoints.createMenuSection.input,
    defaultValues: { name: section?.name ?? '' },
    send: ({ name }) =>
      (section
        ? updateSection({ id: section.id, name })
        : createSection({ id: venue.id, name })
      ).unwrap(),
    // A menu's first section leads straight on to its first dish.
    onSaved: ({ id: sectionId }) =>
      sections.length === 0
        ? navigation.dispatch(StackActions.replace('MenuItemEditor', { sectionId }))
        : navigation.goBack(),
  });
  const removal = useAction(
    async () => {
      if (section) await deleteSection({ id: section.id }).unwrap();
      form.withoutAsking(navigation.goBack);
    },
    {
      confirm: {
        title: t('venues.menu.deleteQuestion', { name: section?.name }),
        message: t('venues.menu.deleteSectionHint', { count: section?.items.length ?? 0 }),
        confirmTitle: t('common.delete'),
        variant: 'danger',
      },
    },
  );
  const suggestions = usualSections
    .map((usual) => t(`venues.menu.usual.${usual}`))
    .filter((suggestion) => !sections.some(({ name }) => name === suggestion));

  return (
    <FormScreen
      title={t(section ? 'venues.menu.editSection' : 'venues.menu.newSection')}
      form={form}
    >
      <FormTextField
        autoFocus={!section}
        control={form.control}
        name="name"
        label={t('venues.menu.sectionName')}
        onSubmitEditing={form.submit}
      />
      {!section && suggestions.length > 0 && (
        <ChipField label={t('venues.menu.suggestions')}>
          {suggestions.map((name) => (
            <Chip
              key={name}
              title={name}
              onPress={() => form.setValue('name', name, { shouldValidate: true })}
            />
          ))}
        </ChipField>
      )}
      {section && (
        <Button
          variant="ghostDanger"
          icon="trash-outline"
          title={t('venues.menu.deleteSection')}
          loading={removal.busy}
          onPress={removal.run}
        />
      )}
    </FormScreen>
  );
}
