import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useSetSlotsClosedMutation } from '../../services/api/floor';
import { Button, useToast } from '../ui';

interface Props {
  date: string;
  /** Without one, the button is for all that is left of the day. */
  slot?: string;
  closed: boolean;
}

/** It does not ask first: nobody loses a table, and a second tap undoes it. */
export function CloseSlotsButton({ date, slot, closed }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { id } = useManagedVenue();
  const [setSlotsClosed] = useSetSlotsClosedMutation();
  const toggle = useAction(async () => {
    await setSlotsClosed({ id, date, slot, closed: !closed }).unwrap();
    toast.success(t(closed ? 'floor.book.reopenedNote' : 'floor.book.closedNote'));
  });
  const title = t(`floor.book.${closed ? 'reopen' : 'close'}${slot ? '' : 'Rest'}`);

  return (
    <Button
      size="sm"
      variant="ghost"
      icon={closed ? 'lock-open-outline' : 'lock-closed-outline'}
      title={title}
      label={slot && `${title} ${slot}`}
      loading={toggle.busy}
      onPress={() => void toggle.run()}
    />
  );
}
