import type { Challenge, MenuItem, Rating, Review, Reward } from '@partiu/contract';
import { StyleSheet } from 'react-native';
import { space } from '../../../utils/theme';
import { ChallengeProgress } from '../../points/challenges/ChallengeProgress';
import { RewardRow } from '../../points/rewards/RewardRow';
import { RatingSummary } from '../../reviews/RatingSummary';
import { ReviewRow } from '../../reviews/ReviewRow';
import { Card, Text } from '../../ui';
import { DishRow } from './DishRow';

/** The three tabs share the page's one list, so that a long menu is recycled like any other. */
export type TabItem = { id: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'dish'; dish: MenuItem }
  | { kind: 'rating'; rating: Rating }
  | { kind: 'review'; review: Review }
  | { kind: 'reward'; reward: Reward }
  | { kind: 'challenge'; challenge: Challenge }
);

export function TabRow({ item }: { item: TabItem }) {
  switch (item.kind) {
    case 'heading':
      return (
        <Text heading variant="heading" style={styles.heading}>
          {item.title}
        </Text>
      );
    case 'dish':
      return <DishRow dish={item.dish} />;
    case 'rating':
      return <RatingSummary rating={item.rating} />;
    case 'review':
      return <ReviewRow review={item.review} />;
    case 'reward':
      return (
        <Card>
          <RewardRow key={item.id} reward={item.reward} />
        </Card>
      );
    case 'challenge':
      return (
        <Card>
          <ChallengeProgress challenge={item.challenge} />
        </Card>
      );
  }
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs } });
