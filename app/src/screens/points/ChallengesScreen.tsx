import { useTranslation } from 'react-i18next';
import { ChallengeCard } from '../../components/points/challenges/ChallengeCard';
import { useNearby } from '../../components/points/useNearby';
import { PagedList } from '../../components/query';
import { EmptyState, Screen } from '../../components/ui';
import { useListChallengesInfiniteQuery } from '../../services/api/points';

export function ChallengesScreen() {
  const { t } = useTranslation();
  const challenges = useListChallengesInfiniteQuery(useNearby().position);
  return (
    <Screen title={t('points.challenges.title')}>
      <PagedList
        query={challenges}
        renderItem={({ item }) => <ChallengeCard challenge={item} />}
        empty={
          <EmptyState
            icon="trophy"
            tone="points"
            title={t('points.challenges.emptyTitle')}
            message={t('points.challenges.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
