import { endpoints, limits, type Venue } from '@partiu/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddPhotoTile, FormScreen } from '../../components/form';
import { EmptyState, FieldNote } from '../../components/ui';
import { PhotoGrid } from '../../components/venues/PhotoGrid';
import { useVenueForm } from '../../components/venues/useVenueForm';
import { VenueLoader } from '../../components/venues/VenueLoader';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';

const schema = endpoints.createVenue.input.pick({ photos: true }).required();

export function VenuePhotosScreen() {
  const { t } = useTranslation();
  return (
    <VenueLoader title={t('venues.photos.title')}>
      {(venue) => <PhotosForm venue={venue} />}
    </VenueLoader>
  );
}

function PhotosForm({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const form = useVenueForm(schema, { photos: venue.photos });
  const { value: photos, onChange } = useController({
    control: form.control,
    name: 'photos',
  }).field;
  const { pick, waiting } = usePhotoUpload((url) => onChange([...form.getValues('photos'), url]));
  const room = limits.photosPerVenue - photos.length;
  const add = { title: t('venues.photos.add'), onPress: () => pick(room) };

  return (
    <FormScreen
      gap="sm"
      title={t('venues.photos.title')}
      subtitle={t('venues.photos.used', { used: photos.length, limit: limits.photosPerVenue })}
      form={form}
      uploading={waiting > 0}
      nothingToSave={photos.length === 0 && !form.formState.isDirty}
    >
      {photos.length + waiting === 0 ? (
        <EmptyState
          icon="images"
          title={t('venues.photos.empty')}
          message={t('venues.photos.emptyHint')}
          action={{ ...add, icon: 'camera' }}
        />
      ) : (
        <>
          <PhotoGrid photos={photos} onChange={onChange} />
          {room > 0 ? (
            <AddPhotoTile {...add} waiting={waiting} />
          ) : (
            <FieldNote hint={t('venues.photos.full')} />
          )}
        </>
      )}
    </FormScreen>
  );
}
