import { eventPhase, type EventSummary } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { formatNumber } from '../../utils/format';
import { Button, Card, IconButton, ProgressBar, Row, Text, Touchable } from '../ui';
import { EventBadges } from './EventBadges';
import { EventLine } from './EventLine';
import { counted, eventWhen } from './eventText';
import { OwnerMenu } from './OwnerMenu';

export function ManagedEventCard({ event, now }: { event: EventSummary; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useManagedVenue().role === 'owner';
  const { id, name, capacity, confirmedCount } = event;
  const isLive = ['upcoming', 'running'].includes(eventPhase(event, now));
  const when = eventWhen(event, now);
  const confirmed = capacity
    ? t('events.confirmedOf', {
        number: formatNumber(confirmedCount),
        capacity: formatNumber(capacity),
      })
    : t('events.confirmed', counted(confirmedCount));

  return (
    <Card>
      <Touchable
        label={[name, when, confirmed].join(', ')}
        onPress={() => navigation.navigate('Event', { id })}
      >
        <EventLine event={event} overline={when}>
          <Text variant="caption" tone="secondary">
            {confirmed}
          </Text>
          <EventBadges event={{ ...event, going: false }} now={now} size="sm" />
        </EventLine>
      </Touchable>
      {isLive && capacity !== null && (
        <ProgressBar label={confirmed} value={confirmedCount} max={capacity} />
      )}
      <Row wrap gap="xxs">
        <Button
          style={styles.door}
          variant="secondary"
          title={t('events.door.title')}
          label={`${t('events.door.title')}: ${name}`}
          onPress={() => navigation.navigate('DoorList', { eventId: id })}
        />
        {isLive && (
          <IconButton
            icon="qr-code-outline"
            label={`${t('events.manage.qr')}: ${name}`}
            onPress={() => navigation.navigate('EventQr', { eventId: id })}
          />
        )}
        {/* The list reuses this card for other events, which must not inherit a typed reason. */}
        {isOwner && <OwnerMenu key={id} event={event} isLive={isLive} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ door: { flexGrow: 1 } });
