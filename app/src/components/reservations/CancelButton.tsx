import { localStartOf, type Reservation } from '@partiu/contract';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useMoveReservationMutation } from '../../services/api/reservations';
import { formatDate } from '../../utils/format';
import { Button, useToast } from '../ui';

interface Props extends Pick<ComponentProps<typeof Button>, 'title' | 'size' | 'style'> {
  reservation: Reservation;
}

export function CancelButton({ reservation: { id, venue, date, slot }, ...button }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const [move] = useMoveReservationMutation();
  const cancel = useAction(
    async () => {
      await move({ id, status: 'cancelled' }).unwrap();
      toast.success(t('reservations.cancel.done'));
    },
    {
      confirm: {
        title: t('reservations.cancel.title'),
        message: t('reservations.cancel.message', {
          venue: venue.name,
          day: formatDate(localStartOf(date, slot), 'long'),
          slot,
        }),
        confirmTitle: t('reservations.cancel.confirm'),
        cancelTitle: t('reservations.cancel.keep'),
        variant: 'danger',
      },
    },
  );

  return (
    <Button
      {...button}
      variant="ghostDanger"
      loading={cancel.busy}
      disabled={cancel.offline}
      onPress={cancel.run}
    />
  );
}
