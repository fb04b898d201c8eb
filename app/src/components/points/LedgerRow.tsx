import type { LedgerEntry } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { formatDate, formatNumber } from '../../utils/format';
import { IconTile, isLargeText, Row, Stack, Text } from '../ui';

const looks = {
  check_in: { icon: 'qr-code', tone: 'brand' },
  challenge: { icon: 'trophy', tone: 'success' },
  redemption: { icon: 'gift', tone: 'points' },
  refund: { icon: 'arrow-undo', tone: 'brand' },
  clawback: { icon: 'remove-circle', tone: 'danger' },
  other: { icon: 'swap-vertical', tone: 'neutral' },
} as const;

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation();
  const { points, title, venueName, createdAt } = entry;
  const cause = entry.cause in looks ? entry.cause : 'other';
  return (
    <Row accessible gap="sm">
      {!isLargeText() && <IconTile round size={44} {...looks[cause]} />}
      <Stack flex gap="none">
        <Text variant="bodyStrong">{t(`points.history.causes.${cause}`)}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {[title, venueName].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Stack gap="none" align="flex-end">
        <Text variant="subheading" tone={points > 0 ? 'success' : 'default'}>
          {`${points > 0 ? '+' : '−'}${formatNumber(Math.abs(points))}`}
        </Text>
        <Text variant="caption" tone="quiet">
          {formatDate(createdAt, 'dayMonth')}
        </Text>
      </Stack>
    </Row>
  );
}
