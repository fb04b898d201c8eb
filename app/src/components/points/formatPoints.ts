import type { Reward } from '@partiu/contract';
import { i18n } from '../../i18n';
import { formatNumber } from '../../utils/format';

/** `1 ponto` or `1.250 pontos`. */
export const formatPoints = (count: number) =>
  i18n.t('points.amount', { count, amount: formatNumber(count) });

/** `1.250 pts`, where there is no room for the word. */
export const formatPointsShort = (count: number) =>
  i18n.t('points.short', { amount: formatNumber(count) });

/** `Restam 3 · 1 por pessoa`, or nothing for a reward with no limits. */
export const formatRewardLimits = ({
  stock,
  perGuestLimit,
}: Pick<Reward, 'stock' | 'perGuestLimit'>) =>
  [
    stock && i18n.t('points.reward.left', { count: stock }),
    perGuestLimit && i18n.t('points.reward.perGuest', { limit: perGuestLimit }),
  ]
    .filter(Boolean)
    .join(' · ');
