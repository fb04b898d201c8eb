import { foldText } from '@partiu/contract';
import type { IconName } from '../ui';

export const usualLabels = [
  { key: 'home', icon: 'home', words: /\b(casa|home)\b/ },
  { key: 'work', icon: 'briefcase', words: /\b(trabalho|work|escritorio|office)\b/ },
  { key: 'hotel', icon: 'bed', words: /\b(hotel|hostel|pousada)\b/ },
] as const;

export const labelIcon = (label: string): IconName =>
  usualLabels.find(({ words }) => words.test(foldText(label)))?.icon ?? 'location';
