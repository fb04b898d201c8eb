import type { Challenge } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from '../../ui';
import { formatPoints } from '../formatPoints';
import { ChallengeProgress } from './ChallengeProgress';
import { describeGoal } from './challengeWords';

/** A venue's challenge leads to the venue. */
export function ChallengeCard({
  challenge,
  style,
}: {
  challenge: Challenge;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venueId, title, count, target, rewardPoints } = challenge;
  const content = <ChallengeProgress challenge={challenge} />;
  if (!venueId) return <Card style={style}>{content}</Card>;

  const progress = t('points.challenges.progress', { done: count, target });
  return (
    <Card
      style={style}
      label={[title, describeGoal(challenge), progress, formatPoints(rewardPoints)].join(', ')}
      onPress={() => navigation.navigate('Venue', { id: venueId })}
    >
      {content}
    </Card>
  );
}
