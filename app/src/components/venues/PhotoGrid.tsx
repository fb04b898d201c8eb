import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { photoUri } from '../../utils/photoUri';
import { Badge, Card, IconButton, makeStyles, Photo, Row } from '../ui';
import { moveTo } from './moveTo';

interface Props {
  photos: string[];
  onChange: (photos: string[]) => void;
}

/** The cover, large, and under it the other photos with their buttons. */
export function PhotoGrid({ photos, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {photos.map((url, index) => {
        const number = index + 1;
        const picture = {
          uri: photoUri(url, 'card'),
          label: t('venues.photos.numbered', { number }),
        };
        const remove = {
          icon: 'trash-outline',
          tone: 'danger',
          label: t('venues.photos.remove', { number }),
          onPress: () => onChange(photos.filter((other) => other !== url)),
        } as const;

        return index === 0 ? (
          <View key={url} style={styles.whole}>
            <Photo {...picture} style={styles.cover} />
            <Row justify="space-between" style={styles.overCover}>
              <Badge icon="star" tone="brand" title={t('venues.photos.cover')} />
              <IconButton {...remove} />
            </Row>
          </View>
        ) : (
          <Card key={url} padding="none" gap="none" style={styles.half}>
            <Photo {...picture} style={styles.photo} />
            <Row gap="none" justify="space-evenly">
              <IconButton
                variant="plain"
                icon="arrow-back"
                tone="link"
                label={t('venues.photos.earlier', { number })}
                onPress={() => onChange(moveTo(photos, index, index - 1))}
              />
              <IconButton
                variant="plain"
                icon="star-outline"
                tone="link"
                label={t('venues.photos.makeCover', { number })}
                onPress={() => onChange(moveTo(photos, index, 0))}
              />
              <IconButton variant="plain" {...remove} />
            </Row>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  whole: { width: '100%' },
  half: { width: '48.3%', overflow: 'hidden' },
  cover: { aspectRatio: 1.7, borderRadius: radius.lg },
  overCover: { position: 'absolute', top: space.xs, left: space.sm, right: space.xs },
  photo: { aspectRatio: 1.5 },
}));
