import type { Challenge } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useEndChallengeMutation } from '../../../services/api/points';
import { Badge, Button, Card, Divider, Row, Text, useToast } from '../../ui';
import { formatPointsShort } from '../formatPoints';
import { ChallengeHeading } from './ChallengeHeading';
import { describeEnd } from './challengeWords';

export function ManagedChallenge({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [endChallenge] = useEndChallengeMutation();
  const { id, title, rewardPoints } = challenge;

  const end = useAction(
    async () => {
      await endChallenge({ id }).unwrap();
      toast.success(t('points.manageChallenges.ended'));
    },
    {
      confirm: {
        title: t('points.manageChallenges.endTitle', { title }),
        message: t('points.manageChallenges.endMessage'),
        confirmTitle: t('points.manageChallenges.endConfirm'),
        variant: 'danger',
      },
    },
  );

  return (
    <Card>
      <ChallengeHeading challenge={challenge} />
      <Divider />
      <Row wrap>
        <Badge tone="points" title={`+${formatPointsShort(rewardPoints)}`} />
        <Text variant="caption" tone="secondary" style={styles.end}>
          {describeEnd(challenge) ?? t('points.manageChallenges.noEnd')}
        </Text>
        <Button
          size="sm"
          variant="ghostDanger"
          title={t('points.manageChallenges.end')}
          label={t('points.manageChallenges.endNamed', { title })}
          loading={end.busy}
          disabled={end.offline}
          onPress={end.run}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ end: { flexGrow: 1, flexBasis: 60 } });
