import { endpoints, limits, type EventSummary } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useCancelEventMutation } from '../../services/api/events';
import { FormTextField, SubmitButton, useSubmitForm } from '../form';
import { Button, Sheet, useToast } from '../ui';

interface Props {
  event: EventSummary;
  open: boolean;
  onClose: () => void;
}

export function CancelEventSheet({ event: { id, name }, open, onClose }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const [cancelEvent] = useCancelEventMutation();
  const form = useSubmitForm({
    schema: endpoints.cancelEvent.input,
    defaultValues: { reason: '' },
    askBeforeLeaving: false,
    send: (values) => cancelEvent({ id, ...values }).unwrap(),
    onSaved() {
      onClose();
      toast.success(t('events.cancel.done'));
    },
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('events.cancel.title', { name })}
      subtitle={t('events.cancel.message')}
    >
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('events.cancel.reason')}
        limit={limits.note}
      />
      <SubmitButton form={form} variant="danger" title={t('events.cancel.action')} />
      <Button variant="ghost" title={t('events.cancel.keep')} onPress={onClose} />
    </Sheet>
  );
}
