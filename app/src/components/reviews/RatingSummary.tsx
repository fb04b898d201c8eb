import type { Rating } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../utils/format';
import { Card, makeStyles, Row, Stack, Stars, Text } from '../ui';

const BEST_FIRST = [5, 4, 3, 2, 1];

export function RatingSummary({ rating: { ratingAvg, ratingCount, spread } }: { rating: Rating }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (ratingCount === 0) return null;

  return (
    <Card testID="rating-summary">
      <Row wrap gap="lg" justify="center">
        <Stack gap="xxs" align="center">
          <Text variant="display">{formatNumber(ratingAvg, 1)}</Text>
          <Stars value={ratingAvg} />
          <Text variant="caption" tone="secondary">
            {t('account.reviews.count', { count: ratingCount, total: formatNumber(ratingCount) })}
          </Text>
        </Stack>
        <View style={styles.bars}>
          {BEST_FIRST.map((stars) => {
            const given = spread[stars - 1] ?? 0;
            return (
              <Row
                key={stars}
                accessible
                role="img"
                aria-label={`${t('ui.stars', { count: stars })}: ${formatNumber(given)}`}
              >
                <Text variant="caption" tone="secondary" style={styles.digit}>
                  {stars}
                </Text>
                <View style={styles.track}>
                  <View style={[styles.bar, { width: `${(given / ratingCount) * 100}%` }]} />
                </View>
              </Row>
            );
          })}
        </View>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  bars: { flexGrow: 1, flexBasis: 110 },
  digit: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, borderRadius: radius.full, backgroundColor: colors.sunken, overflow: 'hidden' },
  bar: { height: 8, borderRadius: radius.full, backgroundColor: colors.star },
}));
