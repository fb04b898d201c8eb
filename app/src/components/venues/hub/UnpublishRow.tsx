import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useManagedVenue } from '../../../hooks/useManagedVenue';
import { useLazyCountHeldPlacesQuery, useUpdateVenueMutation } from '../../../services/api/venues';
import { PanelRow, useConfirm, useToast } from '../../ui';
import { describeHeld } from '../heldPlaces';

export function UnpublishRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { id, name } = useManagedVenue();
  const [countHeldPlaces] = useLazyCountHeldPlacesQuery();
  const [updateVenue] = useUpdateVenueMutation();

  const unpublish = useAction(async () => {
    const held = describeHeld(await countHeldPlaces({ id }).unwrap());
    const sure = await confirm({
      title: t('venues.unpublish.question', { name }),
      message: [t('venues.unpublish.message'), held && t('venues.held.kept', { held })]
        .join(' ')
        .trim(),
      confirmTitle: t('venues.unpublish.action'),
      variant: 'danger',
    });
    if (!sure) return;
    await updateVenue({ id, published: false }).unwrap();
    toast.success(t('venues.unpublish.done'));
  });

  return (
    <PanelRow
      icon="eye-off"
      tone="danger"
      title={t('venues.unpublish.action')}
      disabled={unpublish.busy}
      onPress={unpublish.run}
    />
  );
}
