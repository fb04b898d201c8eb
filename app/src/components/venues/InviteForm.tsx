import { endpoints } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useInviteStaffMutation } from '../../services/api/venues';
import { FormTextField, SubmitButton, useSubmitForm } from '../form';
import { Panel, useToast } from '../ui';

const blank = { email: '', name: '' };

export function InviteForm() {
  const { t } = useTranslation();
  const toast = useToast();
  const { id } = useManagedVenue();
  const [inviteStaff] = useInviteStaffMutation();
  const form = useSubmitForm({
    schema: endpoints.inviteStaff.input,
    defaultValues: blank,
    send: (values) => inviteStaff({ id, ...values }).unwrap(),
    onSaved(_, { email }) {
      form.reset(blank);
      Keyboard.dismiss();
      toast.show({ tone: 'success', title: t('venues.staff.invited'), message: email });
    },
  });

  return (
    <Panel padded title={t('venues.staff.invite')}>
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={t('venues.staff.email')}
        hint={t('venues.staff.emailHint')}
        icon="mail-outline"
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('venues.staff.name')}
        icon="person-outline"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} size="md" icon="paper-plane" title={t('venues.staff.send')} />
    </Panel>
  );
}
