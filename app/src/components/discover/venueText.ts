import { distanceKm, type Position, type VenueSummary } from '@partiu/contract';
import type { Origin } from '../../hooks/useOrigin';
import { i18n } from '../../i18n';
import { formatDistance } from '../../utils/format';

export const kindAndDistrict = ({ category, district }: VenueSummary) =>
  [i18n.t(`discover.categories.${category}`, { defaultValue: '' }), district]
    .filter(Boolean)
    .join(' · ');

export const distanceText = (origin: Origin | null, to: Position) =>
  origin ? formatDistance(distanceKm(origin, to), origin.approximate) : undefined;
