import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BalanceCard } from '../../components/points/BalanceCard';
import { ChallengeCard } from '../../components/points/challenges/ChallengeCard';
import { CodeTicket } from '../../components/points/rewards/CodeTicket';
import { useOpenCodes } from '../../components/points/rewards/useOpenCodes';
import { VenueRewards } from '../../components/points/rewards/VenueRewards';
import { Shelf } from '../../components/points/Shelf';
import { useNearby } from '../../components/points/useNearby';
import { useRefreshPoints } from '../../components/points/useRefreshPoints';
import { PagedList, usePullToRefresh } from '../../components/query';
import { SignInPrompt } from '../../components/shell/SignInPrompt';
import { EmptyState, IconButton, Screen, SectionHeader, Stack } from '../../components/ui';
import { useSignedIn } from '../../hooks/useMe';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { openTab } from '../../navigation/actions';
import { beats } from '../../services/api';
import {
  useListChallengesInfiniteQuery,
  useSearchRewardsInfiniteQuery,
} from '../../services/api/points';
import { space } from '../../utils/theme';

export function RewardsScreen() {
  const { t } = useTranslation();
  if (useSignedIn()) return <Wallet />;
  return (
    <Screen scroll large title={t('points.home.title')}>
      <SignInPrompt
        icon="gift"
        title={t('points.home.signInTitle')}
        message={t('points.home.signInMessage')}
      />
    </Screen>
  );
}

function Wallet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position, approximate } = useNearby();
  const codes = useOpenCodes();
  const challenges = useListChallengesInfiniteQuery(position);
  const venues = useSearchRewardsInfiniteQuery(position);

  const refreshPoints = useRefreshPoints();
  useRefreshInView(refreshPoints, beats.slow);
  const pull = usePullToRefresh(challenges, venues);
  const seeCodes = () => navigation.navigate('Redemptions');

  return (
    <Screen
      large
      title={t('points.home.title')}
      actions={
        <IconButton icon="ticket-outline" label={t('points.codes.title')} onPress={seeCodes} />
      }
    >
      <PagedList
        keepPrevious
        query={venues}
        refreshing={pull.refreshing}
        onRefresh={() => {
          refreshPoints();
          void pull.onRefresh();
        }}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            <BalanceCard onOpenHistory={() => navigation.navigate('PointsHistory')} />
            <Shelf
              title={t('points.codes.title')}
              items={codes}
              renderItem={(code) => <CodeTicket redemption={code} />}
              onSeeAll={seeCodes}
            />
            <Shelf
              title={t('points.challenges.title')}
              items={challenges.data?.pages[0]?.items ?? []}
              renderItem={(challenge) => (
                <ChallengeCard challenge={challenge} style={styles.fill} />
              )}
              onSeeAll={() => navigation.navigate('Challenges')}
            />
            <SectionHeader title={t('points.home.rewards')} />
          </Stack>
        }
        renderItem={({ item }) => <VenueRewards venue={item} approximate={approximate} />}
        empty={
          <EmptyState
            icon="gift"
            tone="points"
            title={t('points.home.emptyTitle')}
            message={t('points.home.emptyMessage')}
            action={{ title: t('points.home.findPlaces'), onPress: () => openTab('Discover') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.xs }, fill: { flexGrow: 1 } });
