import type { HeldPlaces } from '@partiu/contract';
import { i18n } from '../../i18n';

/** "2 reservations and 1 place on a list", or nothing when guests hold none. */
export const describeHeld = (held: HeldPlaces) =>
  (['reservations', 'listPlaces'] as const)
    .filter((kind) => held[kind] > 0)
    .map((kind) => i18n.t(`venues.held.${kind}`, { count: held[kind] }))
    .join(i18n.t('venues.held.and'));
