import { CHECK_IN_POINTS, endpoints, type Reward } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { changedFields, FormScreen, FormTextField, useSubmitForm } from '../../components/form';
import { formatPoints } from '../../components/points/formatPoints';
import { useManagedRewards } from '../../components/points/rewards/useManagedRewards';
import { QueryView } from '../../components/query';
import { Panel, SwitchRow, useToast } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import type { ScreenProps } from '../../navigation/types';
import { useCreateRewardMutation, useUpdateRewardMutation } from '../../services/api/points';
import { NotFoundScreen } from '../shell/NotFoundScreen';

const schema = endpoints.createReward.input;
type Values = z.output<typeof schema>;

/** Points earned anywhere can be spent here, so a new reward starts out with limits. */
const SUGGESTED: Values = { title: '', costPoints: 50, stock: 20, perGuestLimit: 1, active: true };

export function RewardEditorScreen({ route }: ScreenProps<'RewardEditor'>) {
  const id = route.params?.id;
  return id ? <SavedReward id={id} /> : <RewardForm />;
}

function SavedReward({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <QueryView query={useManagedRewards()} screen={{ title: t('points.manageRewards.edit') }}>
      {({ pages }) => {
        const reward = pages[0]?.items.find((item) => item.id === id);
        return reward ? <RewardForm reward={reward} /> : <NotFoundScreen />;
      }}
    </QueryView>
  );
}

function RewardForm({ reward }: { reward?: Reward }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const venue = useManagedVenue();
  const [create] = useCreateRewardMutation();
  const [update] = useUpdateRewardMutation();
  const [initial] = useState<Values>(reward ?? SUGGESTED);

  const form = useSubmitForm({
    schema,
    defaultValues: initial,
    send: (values) =>
      reward
        ? update({ id: reward.id, ...changedFields(initial, values) }).unwrap()
        : create({ id: venue.id, ...values }).unwrap(),
    onSaved() {
      toast.success(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const active = useController({ control, name: 'active' }).field;

  return (
    <FormScreen
      title={t(reward ? 'points.manageRewards.edit' : 'points.manageRewards.add')}
      subtitle={venue.name}
      form={form}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('points.manageRewards.name')}
        placeholder={t('points.manageRewards.nameExample')}
      />
      <FormTextField
        control={control}
        name="costPoints"
        kind="integer"
        icon="sparkles"
        label={t('points.manageRewards.cost')}
        hint={t('points.manageRewards.costHint', { points: formatPoints(CHECK_IN_POINTS) })}
      />
      <Panel padded title={t('points.manageRewards.limits')}>
        <FormTextField
          control={control}
          name="stock"
          kind="integer"
          label={t('points.manageRewards.stock')}
          hint={t('points.manageRewards.stockHint')}
        />
        <FormTextField
          control={control}
          name="perGuestLimit"
          kind="integer"
          label={t('points.manageRewards.perGuest')}
          hint={t('points.manageRewards.perGuestHint')}
        />
      </Panel>
      {reward && (
        <Panel>
          <SwitchRow
            title={t('points.manageRewards.active')}
            subtitle={t('points.manageRewards.activeHint')}
            value={!!active.value}
            onChange={active.onChange}
          />
        </Panel>
      )}
    </FormScreen>
  );
}
