import type { Challenge } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, ProgressBar, Row, Stack, Text } from '../../ui';
import { formatPointsShort } from '../formatPoints';
import { ChallengeHeading } from './ChallengeHeading';
import { describeEnd } from './challengeWords';

/** It draws no frame: put it in a Card. */
export function ChallengeProgress({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation();
  const { title, count, target, rewardPoints, completedAt, awaitsVenueVisit, venueName } =
    challenge;
  const tone = completedAt ? 'success' : 'points';
  const end = !completedAt && describeEnd(challenge);

  return (
    <Stack justify="space-between" style={styles.fill}>
      <ChallengeHeading challenge={challenge} />
      <Stack gap="xs">
        {awaitsVenueVisit && (
          <Text variant="captionStrong" tone="points">
            {t('points.challenges.awaits', { venue: venueName })}
          </Text>
        )}
        <ProgressBar label={title} value={count} max={target} tone={tone} />
        <Row wrap justify="space-between">
          <Text variant="captionStrong" tone={completedAt ? 'success' : 'default'}>
            {completedAt
              ? t('points.challenges.complete')
              : t('points.challenges.progress', { done: count, target })}
            {!!end && <Text variant="caption" tone="quiet">{` · ${end}`}</Text>}
          </Text>
          <Badge tone={tone} title={`+${formatPointsShort(rewardPoints)}`} />
        </Row>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
