import type { Position, Venue } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useUpdateVenueMutation } from '../../../services/api/venues';
import { PositionPanel } from '../../form/place/PositionPanel';
import { OfflineNote } from '../../shell/OfflineNote';
import { Button, Sheet, useCelebration } from '../../ui';

/** Guests' routes end at the venue's position, so this first asks for the door if it was never marked. */
export function PublishButton({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const celebrate = useCelebration();
  const [updateVenue] = useUpdateVenueMutation();
  const [asking, setAsking] = useState(false);
  const [door, setDoor] = useState<Position>();

  const publish = useAction(async () => {
    await updateVenue({ id: venue.id, published: true, ...door }).unwrap();
    setAsking(false);
    celebrate({
      icon: 'storefront',
      title: t('venues.publish.done'),
      message: t('venues.publish.doneHint'),
    });
  });
  const sending = { loading: publish.busy, disabled: publish.offline };

  return (
    <>
      <Button
        {...sending}
        icon="rocket"
        title={t('venues.publish.action')}
        onPress={venue.precision === 'device' ? publish.run : () => setAsking(true)}
      />
      <OfflineNote />
      <Sheet open={asking} onClose={() => setAsking(false)} title={t('venues.publish.whereIsDoor')}>
        <PositionPanel
          kind="door"
          position={door ?? venue}
          precision={door ? 'device' : venue.precision}
          onMark={({ lat, lng }) => setDoor({ lat, lng })}
        />
        <Button
          {...sending}
          variant={door ? 'primary' : 'secondary'}
          title={t(door ? 'venues.publish.action' : 'venues.publish.anyway')}
          onPress={publish.run}
        />
      </Sheet>
    </>
  );
}
