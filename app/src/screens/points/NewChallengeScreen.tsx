import { challengeKinds, endpoints, limits, maxChallengePoints, shiftDate } from '@partiu/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField, FormScreen, FormTextField, useSubmitForm } from '../../components/form';
import { challengeIcon } from '../../components/points/challenges/challengeWords';
import { Panel, PanelRow, StepperRow, SwitchRow, useToast } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useCreateChallengeMutation } from '../../services/api/points';
import { phoneToday } from '../../utils/format';

const SUGGESTED_DAYS = 30;

const pointsLimit = (target: number) =>
  i18n.t('points.manageChallenges.pointsLimit', { limit: maxChallengePoints(target) });

const schema = endpoints.createChallenge.input
  .omit({ endsAt: true })
  .superRefine(({ target, rewardPoints }, check) => {
    if (rewardPoints > maxChallengePoints(target))
      check.addIssue({ code: 'custom', path: ['rewardPoints'], message: pointsLimit(target) });
  });

export function NewChallengeScreen({ navigation }: ScreenProps<'NewChallenge'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { id, name } = useManagedVenue();
  const today = phoneToday(useNow());
  const [createChallenge] = useCreateChallengeMutation();

  const form = useSubmitForm({
    schema,
    defaultValues: { title: '', kind: 'checkins', target: 3, rewardPoints: 50, lastDate: null },
    send: (terms) => createChallenge({ id, ...terms }).unwrap(),
    onSaved() {
      toast.success(t('points.manageChallenges.opened'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const kind = useController({ control, name: 'kind' }).field;
  const target = useController({ control, name: 'target' }).field;
  const lastDate = useController({ control, name: 'lastDate' }).field;

  return (
    <FormScreen
      title={t('points.manageChallenges.add')}
      subtitle={name}
      form={form}
      submitTitle={t('points.manageChallenges.submit')}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('points.manageChallenges.name')}
        placeholder={t('points.manageChallenges.nameExample')}
      />
      <Panel title={t('points.manageChallenges.kind')}>
        {challengeKinds.map((option) => (
          <PanelRow
            key={option}
            icon={challengeIcon(option)}
            tone="points"
            title={t(`points.manageChallenges.kinds.${option}`)}
            subtitle={t(`points.manageChallenges.kindHints.${option}`)}
            selected={kind.value === option}
            onPress={() => kind.onChange(option)}
          />
        ))}
      </Panel>
      <Panel padded hint={t('points.manageChallenges.fixed')}>
        <StepperRow
          flush
          title={t('points.manageChallenges.target')}
          value={target.value}
          onChange={target.onChange}
          min={1}
          max={limits.challengeTarget}
        />
        <FormTextField
          control={control}
          name="rewardPoints"
          kind="integer"
          icon="sparkles"
          label={t('points.manageChallenges.points')}
          hint={pointsLimit(target.value)}
        />
        <SwitchRow
          flush
          title={t('points.manageChallenges.hasEnd')}
          value={!!lastDate.value}
          onChange={(ends) => lastDate.onChange(ends ? shiftDate(today, SUGGESTED_DAYS) : null)}
        />
        {!!lastDate.value && (
          <DateTimeField
            mode="date"
            label={t('points.manageChallenges.lastDate')}
            minDate={today}
            value={lastDate.value}
            onChange={lastDate.onChange}
          />
        )}
      </Panel>
    </FormScreen>
  );
}
