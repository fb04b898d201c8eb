import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { photoUri } from '../../utils/photoUri';
import { IconButton, makeStyles, Photo, Row, Stack, Text } from '../ui';
import { AddPhotoTile } from './AddPhotoTile';

interface Props {
  label: string;
  value: string | null | undefined;
  onChange: (url: string | null) => void;
  /** Lets the form hold its save button until the photo has arrived. */
  onUploading?: (uploading: boolean) => void;
  aspectRatio?: number;
}

/** One optional photo, such as a dish's or an event's poster. */
export function PhotoField({ label, value, onChange, onUploading, aspectRatio = 2 }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pick, waiting } = usePhotoUpload(onChange);
  const uploading = waiting > 0;
  useEffect(() => onUploading?.(uploading), [onUploading, uploading]);

  return (
    <Stack gap="xs">
      <Text variant="captionStrong" tone="secondary">
        {label}
      </Text>
      {value ? (
        <View>
          <Photo
            uri={photoUri(value, 'card')}
            label={label}
            style={[styles.photo, { aspectRatio }]}
          />
          <Row style={styles.actions}>
            <IconButton
              icon="image-outline"
              label={t('venues.photo.replace')}
              loading={uploading}
              onPress={() => pick(1)}
            />
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('venues.photo.remove')}
              disabled={uploading}
              onPress={() => onChange(null)}
            />
          </Row>
        </View>
      ) : (
        <AddPhotoTile title={t('venues.photo.add')} waiting={waiting} onPress={() => pick(1)} />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  photo: { width: '100%', borderRadius: radius.md },
  actions: { position: 'absolute', top: space.xs, right: space.xs },
}));
