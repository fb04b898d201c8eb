import type { Venue } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { categoryIcons } from '../../../utils/categoryIcons';
import { photoUri } from '../../../utils/photoUri';
import { Badge, Icon, PhotoCard, Row, Text } from '../../ui';

const stateLooks = {
  published: { tone: 'success', icon: 'checkmark-circle' },
  draft: { tone: 'warning', icon: 'eye-off' },
  suspended: { tone: 'danger', icon: 'ban' },
} as const;

export function VenueCover({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [cover] = venue.photos;
  const state = venue.suspended ? 'suspended' : venue.published ? 'published' : 'draft';
  const stateName = t(`venues.state.${state}`);

  return (
    <PhotoCard
      uri={photoUri(cover, 'card')}
      icon={categoryIcons[venue.category]}
      aspectRatio={venue.published ? 2.3 : 3.4}
      label={`${venue.name}, ${stateName}. ${t('venues.hub.preview')}`}
      topLeft={<Badge {...stateLooks[state]} title={stateName} />}
      onPress={() => navigation.navigate('Venue', { id: venue.id })}
    >
      <Text variant="heading">{venue.name}</Text>
      <Row gap="xxs">
        <Icon name="eye-outline" size={16} tone="link" />
        <Text flex variant="captionStrong" tone="link">
          {t('venues.hub.preview')}
        </Text>
      </Row>
    </PhotoCard>
  );
}
