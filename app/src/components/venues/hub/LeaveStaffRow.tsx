import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useManagedVenue } from '../../../hooks/useManagedVenue';
import { usePreferences } from '../../../hooks/usePreferences';
import { useVenueMode } from '../../../hooks/useVenueMode';
import { useLeaveStaffMutation } from '../../../services/api/venues';
import { PanelRow } from '../../ui';

export function LeaveStaffRow() {
  const { t } = useTranslation();
  const { id, name } = useManagedVenue();
  const venueMode = useVenueMode();
  const [, changePreferences] = usePreferences();
  const [leaveStaff] = useLeaveStaffMutation();

  const leave = useAction(
    async () => {
      await leaveStaff({ id }).unwrap();
      venueMode.leave();
      changePreferences({ managedVenueId: null });
    },
    {
      confirm: {
        title: t('venues.leave.question', { name }),
        message: t('venues.leave.message'),
        confirmTitle: t('venues.leave.action'),
        variant: 'danger',
      },
    },
  );

  return (
    <PanelRow
      icon="exit"
      tone="danger"
      title={t('venues.leave.action')}
      disabled={leave.busy}
      onPress={leave.run}
    />
  );
}
