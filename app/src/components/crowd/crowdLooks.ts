import type { Crowd } from '@partiu/contract';
import type { IconName, Tone } from '../ui';

export const crowdLooks: Record<Crowd, { icon: IconName; tone: Tone }> = {
  low: { icon: 'leaf', tone: 'success' },
  normal: { icon: 'people', tone: 'warning' },
  high: { icon: 'flame', tone: 'danger' },
};
