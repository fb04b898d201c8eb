import type { Reward } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../../utils/format';
import { Badge, Button, Row, Stack, Text } from '../../ui';
import { formatPoints, formatRewardLimits } from '../formatPoints';
import { useRedeem } from './useRedeem';

/** A larger stock is no news to a guest. */
const LOW_STOCK = 10;

/** It draws no frame: put it in a Card. */
export function RewardRow({ reward }: { reward: Reward }) {
  const { t } = useTranslation();
  const { run, offline, missing, busy } = useRedeem(reward);
  const { title, costPoints, stock, perGuestLimit } = reward;

  function note() {
    if (stock === 0) return '';
    if (offline) return t('common.offline.action');
    if (missing > 0)
      return t('points.reward.toGo', { count: missing, amount: formatNumber(missing) });
    return formatRewardLimits({ stock: stock && stock <= LOW_STOCK ? stock : null, perGuestLimit });
  }

  return (
    <Row gap="sm" wrap>
      <Stack gap="none" style={styles.words}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="captionStrong" tone="points">
          {formatPoints(costPoints)}
        </Text>
        {!!note() && (
          <Text variant="caption" tone="quiet">
            {note()}
          </Text>
        )}
      </Stack>
      {stock === 0 ? (
        <Badge title={t('points.reward.soldOut')} />
      ) : (
        <Button
          size="sm"
          variant={missing > 0 ? 'secondary' : 'points'}
          title={t('points.reward.redeem')}
          label={t('points.reward.redeemNamed', { title })}
          loading={busy}
          disabled={offline}
          onPress={run}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
