import { endpoints, type User } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ContactFields, FormScreen, FormTextField, useSubmitForm } from '../../components/form';
import { QueryView } from '../../components/query';
import { Panel, useToast } from '../../components/ui';
import { useGetMeQuery, useUpdateMeMutation } from '../../services/api/session';

const schema = endpoints.updateMe.input.pick({ displayName: true, fullName: true, phone: true });

function ProfileForm({ me }: { me: User }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const [updateMe] = useUpdateMeMutation();
  const form = useSubmitForm({
    schema,
    defaultValues: { displayName: me.displayName, fullName: me.fullName, phone: me.phone },
    send: (values) => updateMe(values).unwrap(),
    onSaved() {
      navigation.goBack();
      toast.success(t('common.saved'));
    },
  });

  return (
    <FormScreen title={t('account.profile.title')} form={form}>
      <Panel padded>
        <FormTextField
          control={form.control}
          name="displayName"
          icon="happy-outline"
          label={t('account.profile.displayName')}
          hint={t('account.profile.displayNameHint')}
          autoCapitalize="words"
        />
      </Panel>
      <Panel padded title={t('account.profile.contact')}>
        <ContactFields form={form} />
      </Panel>
    </FormScreen>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <QueryView query={useGetMeQuery()} screen={{ title: t('account.profile.title') }}>
      {(me: User) => <ProfileForm me={me} />}
    </QueryView>
  );
}
