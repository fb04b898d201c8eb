import type { WeekFigures } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatNumber } from '../../utils/format';
import {
  BarChart,
  Card,
  Chip,
  ChipRow,
  Notice,
  Panel,
  PanelRow,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../ui';

const measures = [
  'requests',
  'medianAnswerMinutes',
  'noShows',
  'checkIns',
  'returningGuests',
] as const;

export function WeeksChart({ weeks }: { weeks: WeekFigures[] }) {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<(typeof measures)[number]>('requests');

  function figureOf(week?: WeekFigures) {
    const value = week?.[measure] ?? null;
    if (value === null) return '–';
    return measure === 'medianAnswerMinutes'
      ? t('common.minutes', { minutes: value })
      : formatNumber(value);
  }
  const dayOf = (week: WeekFigures) => formatDate(week.firstDate, 'dayMonth');

  if (weeks.every((week) => measures.every((option) => !week[option]))) {
    return (
      <Stack>
        <SectionHeader title={t('floor.weeks.title')} />
        <Panel>
          <PanelRow
            icon="stats-chart"
            title={t('floor.weeks.empty')}
            subtitle={t('floor.weeks.emptyHint')}
          />
        </Panel>
      </Stack>
    );
  }

  return (
    <Stack>
      <SectionHeader title={t('floor.weeks.title')} />
      <ChipRow label={t('floor.weeks.title')}>
        {measures.map((option) => (
          <Chip
            key={option}
            title={t(`floor.weeks.${option}`)}
            selected={option === measure}
            onPress={() => setMeasure(option)}
          />
        ))}
      </ChipRow>
      <Card gap="md">
        <Stack gap="none">
          <Row wrap align="baseline">
            <Text variant="largeTitle">{figureOf(weeks.at(-1))}</Text>
            <Text tone="secondary">{t('floor.weeks.latest')}</Text>
          </Row>
          <Text variant="caption" tone="quiet">
            {t('floor.weeks.before', { value: figureOf(weeks.at(-2)) })}
          </Text>
        </Stack>
        {weeks.every((week) => !week[measure]) ? (
          <Notice tone="neutral" icon="stats-chart" message={t('floor.weeks.flat')} />
        ) : (
          <BarChart
            height={96}
            label={`${t(`floor.weeks.${measure}`)}. ${weeks.map((week) => `${dayOf(week)}: ${figureOf(week)}`).join('; ')}`}
            bars={weeks.map((week, index) => ({
              value: week[measure] ?? 0,
              // Every date would not fit on a small phone.
              caption: index % 2 === 1 ? dayOf(week) : undefined,
              highlight: index === weeks.length - 1,
            }))}
          />
        )}
      </Card>
    </Stack>
  );
}
