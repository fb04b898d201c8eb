import { Badge } from '../ui';
import { useCrowd, type CrowdReport } from './useCrowd';

export function CrowdBadge({ venue }: { venue: CrowdReport }) {
  const { icon, tone, level, age } = useCrowd(venue);
  return <Badge icon={icon} tone={tone} title={level ?? age} size={level ? 'md' : 'sm'} />;
}
