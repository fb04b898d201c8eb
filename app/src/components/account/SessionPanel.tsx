import type { User } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { useSignOutEverywhereMutation } from '../../services/api/account';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/session';
import { Panel, PanelRow, useConfirm } from '../ui';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function SessionPanel({ me }: { me: User | null }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const [signOutEverywhere] = useSignOutEverywhereMutation();
  const [deleting, setDeleting] = useState(false);

  const question = (about: 'signOut' | 'signOutEverywhere') => ({
    title: t(`account.${about}.title`),
    message: t(`account.${about}.message`),
    confirmTitle: t(`account.${about}.action`),
  });

  const everywhere = useAction(
    async () => {
      await signOutEverywhere().unwrap();
      dispatch(signedOut({ expired: false }));
    },
    { confirm: question('signOutEverywhere') },
  );

  return (
    <>
      <Panel title={t('account.groups.session')}>
        <PanelRow
          icon="log-out"
          tone="neutral"
          title={t('account.signOut.action')}
          onPress={async () => (await confirm(question('signOut'))) && signOut()}
        />
        <PanelRow
          icon="phone-portrait"
          tone="neutral"
          title={t('account.signOutEverywhere.action')}
          disabled={everywhere.busy}
          onPress={everywhere.run}
        />
        {me && (
          <PanelRow
            icon="trash"
            tone="danger"
            title={t('account.deletion.action')}
            onPress={() => setDeleting(true)}
          />
        )}
      </Panel>
      {me && <DeleteAccountSheet me={me} open={deleting} onClose={() => setDeleting(false)} />}
    </>
  );
}
