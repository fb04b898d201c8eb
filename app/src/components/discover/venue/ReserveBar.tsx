import type { Venue } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../hooks/useOnline';
import { OfflineNote } from '../../shell/OfflineNote';
import { Button, Notice } from '../../ui';

/** It works before the venue's own answer has come. */
export function ReserveBar({ venueId, venue }: { venueId: string; venue?: Venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  if (venue && (!venue.published || venue.suspended))
    return <Notice tone="warning" icon="eye-off" message={t('discover.venue.unlisted')} />;
  if (venue?.slots.length === 0)
    return <Notice icon="walk" message={t('discover.venue.noBookings')} />;
  return (
    <>
      <Button
        size="lg"
        icon="calendar"
        title={t('discover.venue.reserve')}
        disabled={!online}
        onPress={() => navigation.navigate('Reserve', { venueId })}
      />
      <OfflineNote />
    </>
  );
}
