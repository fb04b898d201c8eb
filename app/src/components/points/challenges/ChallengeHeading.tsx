import type { Challenge } from '@partiu/contract';
import { IconTile, Row, Stack, Text } from '../../ui';
import { challengeIcon, describeGoal } from './challengeWords';

export function ChallengeHeading({ challenge }: { challenge: Challenge }) {
  const { title, kind, completedAt } = challenge;
  return (
    <Row gap="sm" align="flex-start">
      <IconTile
        icon={completedAt ? 'trophy' : challengeIcon(kind)}
        tone={completedAt ? 'success' : 'points'}
      />
      <Stack flex gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={3}>
          {describeGoal(challenge)}
        </Text>
      </Stack>
    </Row>
  );
}
