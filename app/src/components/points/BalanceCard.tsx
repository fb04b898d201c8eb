import { CHECK_IN_POINTS } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { formatNumber } from '../../utils/format';
import { radius } from '../../utils/theme';
import { Card, Icon, Row, Skeleton, Text, useTheme } from '../ui';
import { formatPoints } from './formatPoints';

export function BalanceCard({ onOpenHistory }: { onOpenHistory?: () => void }) {
  const { t } = useTranslation();
  const me = useMe();
  const ink = useTheme().buttons.points.text;
  if (!me) return <Skeleton height={124} radius={radius.lg} />;

  const press = onOpenHistory
    ? {
        onPress: onOpenHistory,
        label: t('points.home.openHistory', { points: formatPoints(me.points) }),
      }
    : {};
  return (
    <Card gradient="glow" padding="lg" gap="xxs" {...press}>
      <Row gap="xxs">
        <Text flex variant="overline" color={ink}>
          {t('points.home.balance')}
        </Text>
        {onOpenHistory && (
          <>
            <Text variant="captionStrong" color={ink}>
              {t('points.history.link')}
            </Text>
            <Icon name="chevron-forward" size={16} color={ink} />
          </>
        )}
      </Row>
      <Text variant="display" color={ink}>
        {formatNumber(me.points)}{' '}
        <Text variant="subheading" color={ink}>
          {t('points.home.unit', { count: me.points })}
        </Text>
      </Text>
      <Row gap="xxs">
        <Icon name="sparkles" size={14} color={ink} />
        <Text flex variant="caption" color={ink}>
          {t('points.home.earn', { points: formatPoints(CHECK_IN_POINTS) })}
        </Text>
      </Row>
    </Card>
  );
}
