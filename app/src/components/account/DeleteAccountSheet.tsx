import type { User } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDeleteMeMutation } from '../../services/api/account';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/session';
import { OfflineNote } from '../shell/OfflineNote';
import { Button, IconTile, Notice, Row, Sheet, Stack, Text, useToast } from '../ui';

const consequences = [
  { about: 'profile', icon: 'person', tone: 'danger' },
  { about: 'plans', icon: 'ticket', tone: 'danger' },
  { about: 'points', icon: 'sparkles', tone: 'danger' },
  { about: 'history', icon: 'eye-off', tone: 'neutral' },
] as const;

interface Props {
  me: User;
  open: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ me, open, onClose }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [deleteMe] = useDeleteMeMutation();
  const owned = me.venues.filter(({ role }) => role === 'owner').map(({ name }) => name);
  const { run, busy, offline } = useAction(async () => {
    await deleteMe().unwrap();
    dispatch(signedOut({ expired: false }));
    toast.success(t('account.deletion.done'));
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('account.deletion.title')}
      subtitle={t('account.deletion.subtitle')}
    >
      <Stack>
        {consequences.map(({ about, ...look }) => (
          <Row key={about} gap="sm">
            <IconTile {...look} size={36} />
            <Text flex>{t(`account.deletion.${about}`)}</Text>
          </Row>
        ))}
      </Stack>
      {owned.length > 0 && (
        <Notice
          tone="warning"
          icon="storefront"
          message={t('account.deletion.venues', { count: owned.length, names: owned.join(', ') })}
        />
      )}
      <Stack>
        <OfflineNote />
        <Button
          size="lg"
          variant="danger"
          title={t('account.deletion.confirm')}
          loading={busy}
          disabled={offline}
          onPress={run}
        />
        <Button
          size="lg"
          variant="secondary"
          title={t('account.deletion.keep')}
          disabled={busy}
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
}
