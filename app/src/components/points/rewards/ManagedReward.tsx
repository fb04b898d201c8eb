import type { Reward } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, IconTile, Row, Stack, Text } from '../../ui';
import { formatPointsShort, formatRewardLimits } from '../formatPoints';

export function ManagedReward({ reward }: { reward: Reward }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, costPoints, stock, active } = reward;
  return (
    <Card
      label={t('points.manageRewards.editNamed', { title })}
      onPress={() => navigation.navigate('RewardEditor', { id })}
    >
      <Row gap="sm">
        <IconTile icon="gift" size={44} tone={active && stock !== 0 ? 'points' : 'neutral'} />
        <Stack flex gap="xxs">
          <Text variant="bodyStrong">{title}</Text>
          <Row wrap>
            <Badge size="sm" tone="points" title={formatPointsShort(costPoints)} />
            {!active && <Badge size="sm" icon="pause" title={t('points.manageRewards.paused')} />}
            {stock === 0 ? (
              <Badge
                size="sm"
                tone="warning"
                icon="alert-circle"
                title={t('points.reward.soldOut')}
              />
            ) : (
              <Text variant="caption" tone="secondary">
                {formatRewardLimits(reward) || t('points.manageRewards.noLimit')}
              </Text>
            )}
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </Row>
    </Card>
  );
}
