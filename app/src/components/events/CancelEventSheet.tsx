import { endpoints, type EventSummary } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useCancelEventMutation } from '../../services/api/events';
import { ReasonSheet } from '../form';
import { Button } from '../ui';

interface Props {
  event: EventSummary;
  open: boolean;
  onClose: () => void;
}

export function CancelEventSheet({ event: { id, name }, open, onClose }: Props) {
  const { t } = useTranslation();
  const [cancelEvent] = useCancelEventMutation();

  return (
    <ReasonSheet
      open={open}
      onClose={onClose}
      title={t('events.cancel.title', { name })}
      subtitle={t('events.cancel.message')}
      schema={endpoints.cancelEvent.input}
      label={t('events.cancel.reason')}
      submitTitle={t('events.cancel.action')}
      doneMessage={t('events.cancel.done')}
      send={(reason) => cancelEvent({ id, reason }).unwrap()}
    >
      <Button variant="ghost" title={t('events.cancel.keep')} onPress={onClose} />
    </ReasonSheet>
  );
}
