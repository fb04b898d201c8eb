import { addressLine, serviceDayOf, type Venue } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel, PanelRow } from '../../ui';
import { ConfirmCodeRow } from './HostLinks';

/** The owner's way into every editor, each with a line on what it holds now. */
export function OwnerLinks({ venue, dishes }: { venue: Venue; dishes?: number }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openDays = Object.values(venue.hours).filter((spans) => spans.length > 0);
  const closedDates = venue.closedDates.filter((date) => date >= serviceDayOf(venue.localNow));

  return (
    <>
      <Panel title={t('venues.hub.offer')}>
        <PanelRow
          icon="restaurant"
          title={t('venues.menu.title')}
          subtitle={dishes === undefined ? undefined : t('venues.menu.items', { count: dishes })}
          onPress={() => navigate('MenuEditor')}
        />
        <PanelRow
          icon="musical-notes"
          title={t('venues.hub.events')}
          onPress={() => navigate('ManageEvents')}
        />
        <PanelRow
          icon="star"
          title={t('venues.hub.reviews')}
          onPress={() => navigate('ManageReviews')}
        />
      </Panel>
      <Panel title={t('venues.hub.loyalty')}>
        <ConfirmCodeRow />
        <PanelRow
          icon="gift"
          tone="points"
          title={t('venues.hub.rewards')}
          onPress={() => navigate('ManageRewards')}
        />
        <PanelRow
          icon="trophy"
          tone="points"
          title={t('venues.hub.challenges')}
          onPress={() => navigate('ManageChallenges')}
        />
      </Panel>
      <Panel title={t('venues.hub.settings')}>
        <PanelRow
          icon="storefront"
          title={t('venues.profile.title')}
          subtitle={t('venues.profile.summary')}
          onPress={() => navigate('VenueProfile')}
        />
        <PanelRow
          icon="images"
          title={t('venues.photos.title')}
          subtitle={t('venues.photos.count', { count: venue.photos.length })}
          onPress={() => navigate('VenuePhotos')}
        />
        <PanelRow
          icon="location"
          title={t('venues.address.title')}
          subtitle={addressLine(venue)}
          onPress={() => navigate('VenueAddress')}
        />
        <PanelRow
          icon="time"
          title={t('venues.hours.title')}
          subtitle={t('venues.hours.summary', { count: openDays.length })}
          onPress={() => navigate('VenueHours')}
        />
        <PanelRow
          icon="grid"
          title={t('venues.tables.title')}
          subtitle={`${t('venues.tables.slots', { count: venue.slots.length })} × ${t('venues.tables.count', { count: venue.slotCapacity })}`}
          onPress={() => navigate('VenueTables')}
        />
        <PanelRow
          icon="calendar-clear"
          title={t('venues.closed.title')}
          subtitle={t('venues.closed.summary', { count: closedDates.length })}
          onPress={() => navigate('VenueClosedDates')}
        />
        <PanelRow
          icon="people"
          title={t('venues.staff.title')}
          subtitle={t('venues.staff.summary')}
          onPress={() => navigate('Staff')}
        />
      </Panel>
    </>
  );
}
