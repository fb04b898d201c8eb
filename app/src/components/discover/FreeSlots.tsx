import type { NearbyVenue } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { Button, Row } from '../ui';
import type { Table } from './filters';

/** Each slot opens the reservation form filled in. */
export function FreeSlots({
  venue,
  table: { date, partySize },
}: {
  venue: NearbyVenue;
  table: Table;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <Row wrap>
      {venue.freeSlots?.map((slot) => (
        <Button
          key={slot}
          size="sm"
          title={slot}
          label={t('discover.card.book', { slot, name: venue.name })}
          disabled={!online}
          onPress={() =>
            navigation.navigate('Reserve', { venueId: venue.id, date, slot, partySize })
          }
        />
      ))}
    </Row>
  );
}
