import { endpoints, limits, type Booking } from '@partiu/contract';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, SubmitButton, useSubmitForm } from '../form';
import { Button, Sheet, useToast } from '../ui';
import { guestName } from './guestName';

const schemas = {
  decline: endpoints.moveReservation.input.pick({ reason: true }).required(),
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
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const form = useSubmitForm({
    schema: schemas[move],
    defaultValues: { reason: '' },
    askBeforeLeaving: false,
    send: ({ reason }) => send(reason),
    onSaved() {
      setOpen(false);
      toast.success(t(`floor.reason.${move}.done`));
    },
  });

  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t(`floor.reason.${move}.title`)}
        subtitle={`${guestName(booking)} · ${booking.slot}`}
      >
        <FormTextField
          multiline
          control={form.control}
          name="reason"
          label={t(`floor.reason.${move}.label`)}
          hint={t(booking.userId ? 'floor.reason.sent' : 'floor.reason.notSent')}
          limit={limits.note}
        />
        <SubmitButton form={form} variant="danger" title={t(`floor.reason.${move}.action`)} />
      </Sheet>
    </>
  );
}
