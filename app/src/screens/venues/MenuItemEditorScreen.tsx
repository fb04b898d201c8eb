import { endpoints, field, limits, type MenuItem, type MenuSection } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormPriceField,
  FormScreen,
  FormTextField,
  PhotoField,
  useSubmitForm,
} from '../../components/form';
import { Button, Chip, ChipField, Panel, SwitchRow } from '../../components/ui';
import { MenuLoader } from '../../components/venues/menu/MenuLoader';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/types';
import {
  useCreateMenuItemMutation,
  useDeleteMenuItemMutation,
  useUpdateMenuItemMutation,
} from '../../services/api/venues';
import { NotFoundScreen } from '../shell/NotFoundScreen';

const schema = endpoints.createMenuItem.input.omit({ order: true }).extend({ sectionId: field.id });

export function MenuItemEditorScreen({ route: { params } }: ScreenProps<'MenuItemEditor'>) {
  return (
    <MenuLoader>
      {(sections) => {
        const item = sections.flatMap(({ items }) => items).find(({ id }) => id === params?.id);
        const sectionId = item?.sectionId ?? params?.sectionId;
        return sectionId ? (
          <ItemForm sections={sections} sectionId={sectionId} item={item} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </MenuLoader>
  );
}

interface Props {
  sections: MenuSection[];
  sectionId: string;
  item?: MenuItem;
}

function ItemForm({ sections, sectionId, item }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createItem] = useCreateMenuItemMutation();
  const [updateItem] = useUpdateMenuItemMutation();
  const [deleteItem] = useDeleteMenuItemMutation();
  const [uploading, setUploading] = useState(false);

  const form = useSubmitForm({
    schema,
    defaultValues: item ?? { sectionId, name: '', description: '', photo: null, soldOut: false },
    send: (values) =>
      (item
        ? updateItem({ ...values, id: item.id })
        : createItem({ ...values, id: values.sectionId })
      ).unwrap(),
    onSaved: () => navigation.goBack(),
  });
  const removal = useAction(
    async () => {
      if (item) await deleteItem({ id: item.id }).unwrap();
      form.withoutAsking(navigation.goBack);
    },
    {
      confirm: {
        title: t('venues.menu.deleteQuestion', { name: item?.name }),
        message: t('venues.menu.deleteItemHint'),
        confirmTitle: t('common.delete'),
        variant: 'danger',
      },
    },
  );
  const { control } = form;
  const photo = useController({ control, name: 'photo' }).field;
  const section = useController({ control, name: 'sectionId' }).field;
  const soldOut = useController({ control, name: 'soldOut' }).field;

  return (
    <FormScreen
      title={t(item ? 'venues.menu.editItem' : 'venues.menu.newItem')}
      form={form}
      uploading={uploading}
      gap="md"
    >
      <FormTextField
        autoFocus={!item}
        control={control}
        name="name"
        label={t('venues.menu.itemName')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('priceCents')}
      />
      <FormPriceField control={control} name="priceCents" label={t('venues.menu.price')} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('venues.profile.description')}
        placeholder={t('venues.menu.descriptionExample')}
        limit={limits.description}
      />
      <PhotoField
        label={t('venues.menu.photo')}
        value={photo.value}
        onChange={photo.onChange}
        onUploading={setUploading}
      />
      {sections.length > 1 && (
        <ChipField label={t('venues.menu.section')}>
          {sections.map(({ id, name }) => (
            <Chip
              key={id}
              title={name}
              selected={id === section.value}
              onPress={() => section.onChange(id)}
            />
          ))}
        </ChipField>
      )}
      {item && (
        <>
          <Panel>
            <SwitchRow
              title={t('venues.menu.soldOut')}
              subtitle={t('venues.menu.soldOutHint')}
              value={!!soldOut.value}
              onChange={soldOut.onChange}
            />
          </Panel>
          <Button
            variant="ghostDanger"
            icon="trash-outline"
            title={t('venues.menu.deleteItem')}
            loading={removal.busy}
            onPress={removal.run}
          />
        </>
      )}
    </FormScreen>
  );
}
