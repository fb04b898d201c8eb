import { useTranslation } from 'react-i18next';
import { ManagedReward } from '../../components/points/rewards/ManagedReward';
import { useManagedRewards } from '../../components/points/rewards/useManagedRewards';
import { PagedList } from '../../components/query';
import { Button, EmptyState, IconButton, Screen } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import type { ScreenProps } from '../../navigation/types';

export function ManageRewardsScreen({ navigation }: ScreenProps<'ManageRewards'>) {
  const { t } = useTranslation();
  const { name } = useManagedVenue();
  const rewards = useManagedRewards();
  return (
    <Screen
      title={t('points.home.title')}
      subtitle={name}
      actions={
        <IconButton
          icon="keypad-outline"
          label={t('points.confirm.link')}
          onPress={() => navigation.navigate('ConfirmCode')}
        />
      }
      footer={
        <Button
          size="lg"
          icon="add"
          title={t('points.manageRewards.add')}
          onPress={() => navigation.navigate('RewardEditor')}
        />
      }
    >
      <PagedList
        query={rewards}
        renderItem={({ item }) => <ManagedReward reward={item} />}
        empty={
          <EmptyState
            icon="gift"
            tone="points"
            title={t('points.manageRewards.emptyTitle')}
            message={t('points.manageRewards.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
