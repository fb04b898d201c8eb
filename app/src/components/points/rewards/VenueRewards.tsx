import type { Answer, Endpoints } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDistance } from '../../../utils/format';
import { photoUri } from '../../../utils/photoUri';
import { radius, space } from '../../../utils/theme';
import { Button, Card, Divider, Icon, Photo, Stack, Text, Touchable } from '../../ui';
import { RewardRow } from './RewardRow';

const SHOWN_AT_FIRST = 3;

interface Props {
  venue: Answer<Endpoints['searchRewards']>['items'][number];
  approximate?: boolean;
}

export function VenueRewards({ venue, approximate }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, photo, distanceKm, rewards } = venue;
  const [shown, setShown] = useRecyclingState(SHOWN_AT_FIRST, [id]);

  return (
    <Card>
      <Touchable
        label={name}
        onPress={() => navigation.navigate('Venue', { id })}
        style={styles.venue}
      >
        <Photo uri={photo && photoUri(photo, 'thumb')} style={styles.photo} />
        <Stack flex gap="none">
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          {distanceKm !== null && (
            <Text variant="caption" tone="secondary">
              {formatDistance(distanceKm, approximate)}
            </Text>
          )}
        </Stack>
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </Touchable>
      {rewards.slice(0, shown).map((reward) => (
        <Fragment key={reward.id}>
          <Divider />
          <RewardRow reward={reward} />
        </Fragment>
      ))}
      {rewards.length > shown && (
        <Button
          size="sm"
          variant="ghost"
          title={t('points.seeAll')}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  venue: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  photo: { width: 48, height: 48, borderRadius: radius.sm },
});
