import type { Category, Crowd } from '@partiu/contract';
import type { IconName, Tone } from '../ui';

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

export const crowdLooks: Record<Crowd, { icon: IconName; tone: Tone }> = {
  low: { icon: 'leaf', tone: 'success' },
  normal: { icon: 'people', tone: 'warning' },
  high: { icon: 'flame', tone: 'danger' },
};
