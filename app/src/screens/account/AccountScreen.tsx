import { useTranslation } from 'react-i18next';
import { ModePanel } from '../../components/account/ModePanel';
import { PersonalPanel } from '../../components/account/PersonalPanel';
import { PreferencesPanel } from '../../components/account/PreferencesPanel';
import { PrivacyPanel } from '../../components/account/PrivacyPanel';
import { ProfileHeader } from '../../components/account/ProfileHeader';
import { SessionPanel } from '../../components/account/SessionPanel';
import { QueryView } from '../../components/query';
import { Button, Notice, Screen } from '../../components/ui';
import { useMe, useSignedIn } from '../../hooks/useMe';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useGetMeQuery } from '../../services/api/session';

function Visitor() {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <>
      <ProfileHeader me={null} />
      <Button size="lg" title={t('common.signIn')} onPress={() => requireSignIn()} />
    </>
  );
}

function Member() {
  const { t } = useTranslation();
  const query = { ...useGetMeQuery(), currentData: useMe() ?? undefined };
  return (
    <QueryView query={query}>
      {(me) => (
        <>
          <ProfileHeader me={me} />
          {me.suspended ? (
            <Notice
              tone="danger"
              title={t('account.suspended.title')}
              message={t('account.suspended.message')}
            />
          ) : (
            // Staff mostly come here to change sides, so for them that is first.
            <>
              {me.venues.length > 0 && <ModePanel />}
              <PersonalPanel me={me} />
              {me.venues.length === 0 && <ModePanel />}
            </>
          )}
        </>
      )}
    </QueryView>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const me = useMe();
  return (
    <Screen scroll background="blobs" gap="xl" title={t('account.title')}>
      {signedIn ? <Member /> : <Visitor />}
      <PreferencesPanel me={me} />
      <PrivacyPanel me={me} />
      {signedIn && <SessionPanel me={me} />}
    </Screen>
  );
}
