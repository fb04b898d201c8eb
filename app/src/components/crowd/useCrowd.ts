import { crowdAgeMinutes, type VenueSummary } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { crowdLooks } from './crowdLooks';

export type CrowdReport = Pick<VenueSummary, 'crowd' | 'crowdUpdatedAt'>;

/** How to show a crowd level. It ages on screen, and has no `level` once it is too old to trust, or if it is unknown here. */
export function useCrowd({ crowd, crowdUpdatedAt }: CrowdReport) {
  const { t } = useTranslation();
  const minutes = crowdAgeMinutes(crowdUpdatedAt, useNow());
  return minutes === undefined || !(crowd in crowdLooks)
    ? ({
        icon: 'time-outline',
        tone: 'neutral',
        level: undefined,
        age: t('discover.crowd.stale'),
      } as const)
    : {
        ...crowdLooks[crowd],
        level: t(`discover.crowd.${crowd}`),
        age: t('discover.crowd.updated', { minutes }),
      };
}
