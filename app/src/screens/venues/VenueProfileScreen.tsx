import { endpoints, limits, type Venue } from '@partiu/contract';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextField } from '../../components/form';
import { CategoryPicker } from '../../components/venues/CategoryPicker';
import { useVenueForm } from '../../components/venues/useVenueForm';
import { VenueLoader } from '../../components/venues/VenueLoader';

const schema = endpoints.createVenue.input.pick({
  name: true,
  category: true,
  description: true,
  phone: true,
});

export function VenueProfileScreen() {
  const { t } = useTranslation();
  return (
    <VenueLoader title={t('venues.profile.title')}>
      {(venue) => <ProfileForm venue={venue} />}
    </VenueLoader>
  );
}

function ProfileForm({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const form = useVenueForm(schema, venue);
  const { control } = form;

  return (
    <FormScreen title={t('venues.profile.title')} form={form}>
      <FormTextField
        control={control}
        name="name"
        label={t('venues.profile.name')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <CategoryPicker
            value={field.value}
            onChange={field.onChange}
            missing={fieldState.invalid}
          />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('venues.profile.description')}
        placeholder={t('venues.profile.descriptionExample')}
        limit={limits.description}
      />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={t('venues.profile.phone')}
        hint={t('venues.profile.phoneHint')}
        icon="logo-whatsapp"
      />
    </FormScreen>
  );
}
