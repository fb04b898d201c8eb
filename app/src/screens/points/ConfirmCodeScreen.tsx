import { limits, type Answer, type Endpoints } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineNote } from '../../components/shell/OfflineNote';
import {
  Button,
  haptics,
  IconTile,
  Screen,
  Stack,
  Text,
  Ticket,
  CodeBoxes,
} from '../../components/ui';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useAction } from '../../hooks/useAction';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { i18n } from '../../i18n';
import { failureSentence } from '../../i18n/sentences';
import type { Failure } from '../../services/api';
import { useConfirmRedemptionMutation } from '../../services/api/points';
import { space } from '../../utils/theme';

type Confirmed = Answer<Endpoints['confirmRedemption']>;

function refusalSentence(failure: Failure) {
  if (failure.code === 'NOT_FOUND') return i18n.t('points.confirm.unknown');
  if (failure.code === 'OWN_VENUE') return i18n.t('points.confirm.own');
  return failureSentence(failure);
}

export function ConfirmCodeScreen() {
  const [confirmed, setConfirmed] = useState<Confirmed>();
  return confirmed ? (
    <HandOver confirmed={confirmed} onNext={() => setConfirmed(undefined)} />
  ) : (
    <CodeEntry onConfirmed={setConfirmed} />
  );
}

function CodeEntry({ onConfirmed }: { onConfirmed: (confirmed: Confirmed) => void }) {
  const { t } = useTranslation();
  const { id, name } = useManagedVenue();
  const [confirmRedemption] = useConfirmRedemptionMutation();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<Failure>();

  const confirm = useAction(
    async () => {
      setFailure(undefined);
      onConfirmed(await confirmRedemption({ id, code }).unwrap());
      haptics.success();
    },
    {
      onFailure(refused) {
        setFailure(refused);
        return true;
      },
    },
  );

  return (
    <Screen
      scroll
      title={t('points.confirm.title')}
      subtitle={name}
      footer={
        <Stack gap="xs">
          <OfflineNote />
          <Button
            size="lg"
            title={t('points.confirm.submit')}
            loading={confirm.busy}
            disabled={confirm.offline || code.length < limits.redemptionCodeLength}
            onPress={confirm.run}
          />
        </Stack>
      }
    >
      <Stack align="center" style={styles.roomy}>
        <IconTile round icon="gift" tone="points" size={64} />
        <Text variant="heading" align="center">
          {t('points.confirm.prompt')}
        </Text>
      </Stack>
      <CodeBoxes
        autoFocus
        kind="letters"
        label={t('points.confirm.field')}
        value={code}
        error={failure && refusalSentence(failure)}
        onChange={(typed) => {
          setCode(typed);
          setFailure(undefined);
        }}
      />
    </Screen>
  );
}

function HandOver({
  confirmed: { title, guestName, code },
  onNext,
}: {
  confirmed: Confirmed;
  onNext: () => void;
}) {
  const { t } = useTranslation();
  const { name } = useManagedVenue();
  useAnnouncement(`${t('points.confirm.handOver')}: ${title}`);
  return (
    <Screen
      scroll
      title={t('points.confirm.title')}
      subtitle={name}
      footer={<Button size="lg" title={t('points.confirm.another')} onPress={onNext} />}
    >
      <Ticket
        stub={
          <Text variant="subheading" align="center">
            {t('points.confirm.to', { name: guestName || t('points.confirm.holder') })}
          </Text>
        }
        footer={{
          title: t('points.confirm.confirmed', { code }),
          icon: 'checkmark-circle',
          tone: 'success',
        }}
      >
        <Stack role="status" align="center" style={styles.roomy}>
          <IconTile round icon="checkmark" tone="success" size={80} />
          <Text variant="overline" tone="success">
            {t('points.confirm.handOver')}
          </Text>
          <Text heading variant="largeTitle" align="center">
            {title}
          </Text>
        </Stack>
      </Ticket>
    </Screen>
  );
}

const styles = StyleSheet.create({ roomy: { paddingVertical: space.sm } });
