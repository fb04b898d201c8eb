import type { Address } from '@partiu/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usualLabels } from '../../components/addresses/labels';
import { useAddressForm } from '../../components/addresses/useAddressForm';
import { FormScreen, FormTextField } from '../../components/form';
import { PlaceFields } from '../../components/form/place/PlaceFields';
import { QueryView } from '../../components/query';
import { Chip, ChipRow, Stack } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useListAddressesQuery } from '../../services/api/addresses';
import { NotFoundScreen } from '../shell/NotFoundScreen';

export function AddressFormScreen({ route }: ScreenProps<'AddressForm'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const addresses = useListAddressesQuery(undefined, { skip: !id });
  if (!id) return <AddressForm />;

  return (
    <QueryView query={addresses} screen={{ title: t('addresses.form.editTitle') }}>
      {({ items }) => {
        const address = items.find((item) => item.id === id);
        return address ? <AddressForm editing={address} /> : <NotFoundScreen />;
      }}
    </QueryView>
  );
}

function AddressForm({ editing }: { editing?: Address }) {
  const { t } = useTranslation();
  const form = useAddressForm(editing);
  const label = useWatch({ control: form.control, name: 'label' });

  return (
    <FormScreen
      title={t(editing ? 'addresses.form.editTitle' : 'addresses.form.newTitle')}
      form={form}
      submitTitle={t('addresses.form.save')}
    >
      <PlaceFields form={form} kind="address" autoFocus={!editing}>
        <Stack gap="xs">
          <FormTextField control={form.control} name="label" label={t('addresses.fields.label')} />
          <ChipRow label={t('addresses.form.usualLabels')}>
            {usualLabels.map(({ key, icon }) => {
              const title = t(`addresses.labels.${key}`);
              return (
                <Chip
                  key={key}
                  icon={icon}
                  title={title}
                  selected={label === title}
                  onPress={() =>
                    form.setValue('label', title, { shouldDirty: true, shouldValidate: true })
                  }
                />
              );
            })}
          </ChipRow>
        </Stack>
      </PlaceFields>
    </FormScreen>
  );
}
