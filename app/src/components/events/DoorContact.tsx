import { contactInput, type EventDetail } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJoinListMutation } from '../../services/api/events';
import { ContactFields, SubmitButton, useSubmitForm } from '../form';
import { Panel, PanelRow, Sheet, useToast } from '../ui';

interface Props {
  event: EventDetail;
  /** What the door has, or would get with a tap on Confirm. */
  contact: NonNullable<EventDetail['myEntry']>;
}

/** The optional full name and phone. The form outlives its sheet, so closing that loses nothing. */
export function DoorContact({ event: { id, going }, contact: { fullName, phone } }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const [joinList] = useJoinListMutation();
  const form = useSubmitForm({
    schema: contactInput,
    defaultValues: { fullName, phone },
    send: (values) => joinList({ id, ...values }).unwrap(),
    onSaved() {
      setOpen(false);
      toast.success(t(going ? 'common.saved' : 'events.list.joined'));
    },
  });
  const title = t('events.list.contact');

  return (
    <>
      <Panel>
        <PanelRow
          icon="id-card"
          title={title}
          subtitle={[fullName, phone].filter(Boolean).join(' · ') || t('events.list.contactHint')}
          onPress={() => setOpen(true)}
        />
      </Panel>
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <ContactFields form={form} />
        <SubmitButton form={form} title={t(going ? 'common.save' : 'events.list.confirm')} />
      </Sheet>
    </>
  );
}
