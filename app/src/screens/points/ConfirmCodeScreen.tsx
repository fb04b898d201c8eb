import { limits } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HandOver, type Confirmed } from '../../components/points/rewards/HandOver';
import { OfflineNote } from '../../components/shell/OfflineNote';
import { Button, CodeBoxes, haptics, IconTile, Screen, Stack, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { i18n } from '../../i18n';
import { failureSentence } from '../../i18n/failureSentence';
import type { Failure } from '../../services/api';
import { useConfirmRedemptionMutation } from '../../services/api/points';
import { space } from '../../utils/theme';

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

const styles = StyleSheet.create({ roomy: { paddingVertical: space.sm } });
