import { CODE_LIFETIME_DAYS, type Reward } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useMe } from '../../../hooks/useMe';
import { useRedeemRewardMutation } from '../../../services/api/points';
import { formatNumber } from '../../../utils/format';
import { haptics, useToast, type Question } from '../../ui';
import { formatPoints } from '../formatPoints';
import { useRefreshPoints } from '../useRefreshPoints';

/** Asks, trades the points, and opens the new code. */
export function useRedeem({ id, title, venueName, costPoints }: Reward) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const refreshPoints = useRefreshPoints();
  const [redeem] = useRedeemRewardMutation();
  const balance = useMe()?.points;
  const missing = balance === undefined ? 0 : Math.max(0, costPoints - balance);

  const question: Question = {
    title: t('points.reward.confirmTitle', { title }),
    message: t('points.reward.confirmMessage', { venue: venueName, days: CODE_LIFETIME_DAYS }),
    confirmTitle: t('points.reward.confirm', { points: formatPoints(costPoints) }),
    variant: 'points',
  };

  const trade = useAction(
    async () => {
      if (missing > 0) {
        // In case a refund has come in that this phone has not heard of.
        refreshPoints();
        return toast.error(
          t('points.reward.tooFew', {
            cost: formatNumber(costPoints),
            balance: formatNumber(balance ?? 0),
          }),
        );
      }
      const code = await redeem({ id, costPoints }).unwrap();
      haptics.success();
      navigation.navigate('Redemption', { id: code.id });
    },
    { confirm: missing > 0 ? undefined : question },
  );

  return { ...trade, missing };
}
