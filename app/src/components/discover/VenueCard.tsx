import type { VenueSummary } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Origin } from '../../hooks/useOrigin';
import { categoryIcons } from '../../utils/categoryIcons';
import { formatNumber } from '../../utils/format';
import { photoUri } from '../../utils/photoUri';
import { CrowdBadge } from '../crowd/CrowdBadge';
import { useCrowd } from '../crowd/useCrowd';
import { Icon, PhotoCard, Row, Text, useTheme } from '../ui';
import { distanceText, kindAndDistrict } from './venueText';

const SHORT_SCREEN = 600;

interface Props {
  venue: VenueSummary;
  origin: Origin | null;
  topRight?: ReactNode;
  footer?: ReactNode;
}

export function VenueCard({ venue, origin, ...extras }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { level, age } = useCrowd(venue);
  const distance = distanceText(origin, venue);
  const rating = venue.ratingCount > 0 && formatNumber(venue.ratingAvg, 1);
  const spoken = [
    venue.name,
    kindAndDistrict(venue),
    distance,
    rating && t('discover.card.rated', { rating }),
    t('discover.crowd.spoken', { level: level ?? age }),
  ];

  return (
    <PhotoCard
      {...extras}
      testID="venue-card"
      uri={photoUri(venue.photos[0], 'card')}
      icon={categoryIcons[venue.category]}
      aspectRatio={height < SHORT_SCREEN ? 2.3 : 1.9}
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Venue', { id: venue.id })}
      topLeft={<CrowdBadge venue={venue} />}
    >
      <Row stacks gap="sm" align="flex-start">
        <Text flex variant="subheading" numberOfLines={2}>
          {venue.name}
        </Text>
        <Row gap="xxs" style={styles.figure}>
          <Icon
            name={rating ? 'star' : 'star-outline'}
            size={15}
            color={rating ? colors.star : colors.quiet}
          />
          {rating && <Text variant="bodyStrong">{rating}</Text>}
          <Text variant="caption" tone="quiet">
            {rating ? `(${formatNumber(venue.ratingCount)})` : t('discover.card.new')}
          </Text>
        </Row>
      </Row>
      <Row stacks gap="sm">
        <Text flex variant="caption" tone="secondary" numberOfLines={1}>
          {kindAndDistrict(venue)}
        </Text>
        {!!distance && (
          <Row gap="xxs" style={styles.figure}>
            <Icon name="navigate" size={12} tone="link" />
            <Text variant="captionStrong" tone="link">
              {distance}
            </Text>
          </Row>
        )}
      </Row>
    </PhotoCard>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 0, minHeight: 20 } });
