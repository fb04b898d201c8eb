import type { User } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useUpdateMeMutation } from '../../services/api/session';
import { Panel, SwitchRow } from '../ui';
import { ChoiceRow } from './ChoiceRow';

function MailRow({ enabled }: { enabled: boolean }) {
  const { t } = useTranslation();
  const [updateMe, { originalArgs: wanted }] = useUpdateMeMutation();
  const save = useAction((mailEnabled: boolean) => updateMe({ mailEnabled }).unwrap());
  return (
    <SwitchRow
      icon="mail"
      title={t('account.mail.title')}
      subtitle={t('account.mail.hint')}
      value={save.busy && wanted ? !!wanted.mailEnabled : enabled}
      onChange={save.run}
    />
  );
}

export function PreferencesPanel({ me }: { me: User | null }) {
  const { t } = useTranslation();
  const [preferences, change] = usePreferences();
  const subtitle = t('account.followsPhone');
  return (
    <Panel title={t('account.groups.settings')}>
      <ChoiceRow
        icon="language"
        title={t('account.language.title')}
        options={[
          { value: 'system', title: t('account.language.system'), subtitle },
          { value: 'pt-BR', title: t('account.language.pt-BR') },
          { value: 'en', title: t('account.language.en') },
        ]}
        value={preferences.language}
        onChange={(language) => change({ language })}
      />
      <ChoiceRow
        icon="moon"
        title={t('account.appearance.title')}
        options={[
          { value: 'system', title: t('account.appearance.system'), subtitle },
          { value: 'light', title: t('account.appearance.light') },
          { value: 'dark', title: t('account.appearance.dark') },
        ]}
        value={preferences.appearance}
        onChange={(appearance) => change({ appearance })}
      />
      {me && !me.suspended && <MailRow enabled={me.mailEnabled} />}
    </Panel>
  );
}
