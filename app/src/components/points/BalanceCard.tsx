import { CHECK_IN_POINTS } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { formatNumber } from '../../utils/format';
import { radius } from '../../utils/theme';
import { Card, Icon, Row, Skeleton, Text } from '../ui';
import { formatPoints } from './formatPoints';

export function BalanceCard({ onOpenHistory }: { onOpenHistory?: () => void }) {
  const { t } = useTranslation();
  const me = useMe();
  if (!me) return <Skeleton height={124} radius={radius.lg} />;

  const press = onOpenHistory
    ? {
        onPress: onOpenHistory,
        label: t('points.home.openHistory', { points: formatPoints(me.points) }),
      }
    : {};
  return (
    <Card gradient="points" padding="lg" gap="xxs" {...press}>
      <Row gap="xxs">
        <Text flex variant="overline" tone="onFill">
          {t('points.home.balance')}
        </Text>
        {onOpenHistory && (
          <>
            <Text variant="captionStrong" tone="onFill">
              {t('points.history.link')}
            </Text>
            <Icon name="chevron-forward" size={16} tone="onFill" />
          </>
        )}
      </Row>
      <Text variant="display" tone="onFill">
        {formatNumber(me.points)}{' '}
        <Text variant="subheading" tone="onFill">
          {t('points.home.unit', { count: me.points })}
        </Text>
      </Text>
      <Row gap="xxs">
        <Icon name="sparkles" size={14} tone="onFill" />
        <Text flex variant="caption" tone="onFill">
          {t('points.home.earn', { points: formatPoints(CHECK_IN_POINTS) })}
        </Text>
      </Row>
    </Card>
  );
}
