import type { Tonight } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { formatDate, formatNumber } from '../../utils/format';
import { Card, FigureRow, ProgressBar, Stack, Text } from '../ui';

export function NightCard({ tonight }: { tonight: Tonight }) {
  const { t } = useTranslation();
  const { date, tables, arrivedTables } = tonight;
  const arrivals = t('floor.tonight.arrived', { arrived: arrivedTables, total: tables });
  return (
    <Card gradient="hero" padding="lg" gap="md" testID="night">
      <Text variant="overline" tone="onFill">
        {formatDate(date, 'long')}
      </Text>
      <FigureRow
        onFill
        figures={(['covers', 'tables', 'checkIns'] as const).map((figure) => ({
          value: formatNumber(tonight[figure]),
          caption: t(`floor.tonight.${figure}`),
        }))}
      />
      {tables > 0 && (
        <Stack gap="xs">
          <ProgressBar label={arrivals} value={arrivedTables} max={tables} tone="onFill" />
          <Text aria-hidden variant="caption" tone="onFill">
            {arrivals}
          </Text>
        </Stack>
      )}
    </Card>
  );
}
