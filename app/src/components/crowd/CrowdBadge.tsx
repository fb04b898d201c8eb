import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';
import { useCrowd, type CrowdReport } from './useCrowd';

export function CrowdBadge({ venue }: { venue: CrowdReport }) {
  const { t } = useTranslation();
  const { icon, tone, level, age } = useCrowd(venue);
  return (
    <Badge
      icon={icon}
      tone={tone}
      title={level ?? t('discover.crowd.named', { age })}
      size={level ? 'md' : 'sm'}
    />
  );
}
