import type { EventSummary } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { photoUri } from '../../utils/photoUri';
import { Icon, PhotoCard, Row, Text } from '../ui';
import { EventBadges, statusesOf } from './EventBadges';
import { counted, eventWhen, priceRange } from './eventText';

interface Props {
  event: EventSummary;
  distance: string;
  now: Date;
}

export function EventCard({ event, distance, now }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = eventWhen(event, now);
  const price = priceRange(event);
  const confirmed = t('events.confirmed', counted(event.confirmedCount));
  const statuses = statusesOf(event, now).map((status) => t(`events.status.${status}`));

  return (
    <PhotoCard
      uri={photoUri(event.poster, 'card')}
      icon="musical-notes"
      aspectRatio={16 / 9}
      label={[event.name, event.venueName, when, distance, price, confirmed, ...statuses].join(
        ', ',
      )}
      onPress={() => navigation.navigate('Event', { id: event.id })}
      topLeft={<EventBadges event={event} now={now} />}
    >
      <Text variant="overline" tone="link">
        {when}
      </Text>
      <Text variant="heading" numberOfLines={2}>
        {event.name}
      </Text>
      <Text tone="secondary">{`${event.venueName} · ${distance}`}</Text>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{price}</Text>
        <Row gap="xxs">
          <Icon name="people" size={16} tone="quiet" />
          <Text variant="caption" tone="secondary">
            {confirmed}
          </Text>
        </Row>
      </Row>
    </PhotoCard>
  );
}
