import type { Category } from '@partiu/contract';
import type { IconName } from '../components/ui';

export const categoryIcons: Record<Category, IconName> = {
  restaurant: 'restaurant',
  bar: 'beer',
  pizza: 'pizza',
  japanese: 'fish',
  burger: 'fast-food',
  club: 'musical-notes',
  steakhouse: 'bonfire',
  cafe: 'cafe',
};
