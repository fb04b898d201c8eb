import type { Reservation } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenOutside } from '../../hooks/useOpenOutside';
import { callLink } from '../../utils/outsideLinks';
import { Panel, PanelRow } from '../ui';

/** The venue, and what the guest wrote to it. */
export function ReservationDetails({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOutside = useOpenOutside();
  const { venueId, venue, note, fullName, phone } = reservation;
  const venuePhone = venue.phone;
  const given = (
    [
      { title: t('reservations.ticket.note'), subtitle: note, icon: 'chatbubble-ellipses' },
      { title: t('reservations.ticket.name'), subtitle: fullName ?? '', icon: 'person' },
      { title: t('reservations.ticket.phone'), subtitle: phone ?? '', icon: 'call' },
    ] as const
  ).filter(({ subtitle }) => subtitle);

  return (
    <>
      <Panel title={t('reservations.ticket.place')}>
        <PanelRow
          icon="storefront"
          title={t('reservations.ticket.seeVenue')}
          subtitle={venue.address}
          onPress={() => navigation.navigate('Venue', { id: venueId })}
        />
        {!!venuePhone && (
          <PanelRow
            icon="call"
            title={t('reservations.ticket.call')}
            subtitle={venuePhone}
            onPress={() => openOutside(callLink(venuePhone))}
          />
        )}
      </Panel>
      {given.length > 0 && (
        <Panel title={t('reservations.ticket.given')}>
          {given.map((row) => (
            <PanelRow key={row.icon} tone="neutral" {...row} />
          ))}
        </Panel>
      )}
    </>
  );
}
