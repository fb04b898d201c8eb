import type { VenueSummary } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useOrigin } from '../../../hooks/useOrigin';
import { formatNumber } from '../../../utils/format';
import { useCrowd } from '../../crowd/useCrowd';
import { FigureRow, useTheme } from '../../ui';
import { distanceText } from '../venueText';

export function VenueFigures({ venue }: { venue: VenueSummary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone, level, age } = useCrowd(venue);
  const distance = distanceText(useOrigin().origin, venue);
  const { ratingAvg, ratingCount: count } = venue;
  return (
    <FigureRow
      figures={[
        {
          icon: 'star',
          iconColor: colors.star,
          value: count > 0 ? formatNumber(ratingAvg, 1) : t('discover.card.new'),
          caption: t('discover.venue.reviewCount', { count, amount: formatNumber(count) }),
        },
        ...(distance
          ? [{ icon: 'navigate', value: distance, caption: t('discover.venue.away') } as const]
          : []),
        { icon, tone, value: level ?? t('discover.crowd.title'), caption: age },
      ]}
    />
  );
}
