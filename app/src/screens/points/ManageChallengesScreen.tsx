import { limits } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { ManagedChallenge } from '../../components/points/challenges/ManagedChallenge';
import { QueryView, usePullToRefresh } from '../../components/query';
import { Button, EmptyState, Screen, Stack, Text } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import type { ScreenProps } from '../../navigation/types';
import { useListVenueChallengesQuery } from '../../services/api/points';

const LIMIT = limits.openChallengesPerVenue;

export function ManageChallengesScreen({ navigation }: ScreenProps<'ManageChallenges'>) {
  const { t } = useTranslation();
  const { id, name } = useManagedVenue();
  const query = useListVenueChallengesQuery({ id });
  const full = (query.currentData?.items.length ?? 0) >= LIMIT;

  return (
    <Screen
      scroll
      gap="md"
      title={t('points.challenges.title')}
      subtitle={name}
      {...usePullToRefresh(query)}
      footer={
        <Stack gap="xs">
          {full && (
            <Text variant="captionStrong" tone="secondary" align="center">
              {t('points.manageChallenges.full')}
            </Text>
          )}
          <Button
            size="lg"
            icon="add"
            title={t('points.manageChallenges.add')}
            disabled={full}
            onPress={() => navigation.navigate('NewChallenge')}
          />
        </Stack>
      }
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="trophy"
              tone="points"
              title={t('points.manageChallenges.emptyTitle')}
              message={t('points.manageChallenges.emptyMessage')}
            />
          ) : (
            <>
              <Text variant="overline" tone="secondary">
                {t('points.manageChallenges.open', { open: items.length, limit: LIMIT })}
              </Text>
              {items.map((challenge) => (
                <ManagedChallenge key={challenge.id} challenge={challenge} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
