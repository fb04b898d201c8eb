import { endpoints, type Booking } from '@partiu/contract';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../form';
import { Button } from '../ui';
import { guestName } from './guestName';

const schemas = {
  decline: endpoints.moveReservation.input.pick({ reason: true }),
  callOff: endpoints.callOffBooking.input,
};

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  booking: Booking;
  move: keyof typeof schemas;
  send: (reason: string) => Promise<unknown>;
}

/** Says no to a table, after a sheet that asks why. */
export function ReasonButton({ booking, move, send, ...button }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      <ReasonSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t(`floor.reason.${move}.title`)}
        subtitle={`${guestName(booking)} · ${booking.slot}`}
        schema={schemas[move]}
        label={t(`floor.reason.${move}.label`)}
        hint={t(booking.userId ? 'floor.reason.sent' : 'floor.reason.notSent')}
        submitTitle={t(`floor.reason.${move}.action`)}
        doneMessage={t(`floor.reason.${move}.done`)}
        send={send}
      />
    </>
  );
}
