import {
  crowdLevels,
  serviceDayOf,
  weekdayOf,
  weekdays,
  type Answer,
  type Endpoints,
} from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, Card, IconButton, Row, Stack, Text } from '../../ui';

const CAPTIONS = 6;

interface Props {
  /** In the order of the week, and of each night. */
  hours: Answer<Endpoints['getUsualCrowd']>['items'];
  localNow: string;
}

export function UsualCrowd({ hours, localNow }: Props) {
  const { t } = useTranslation();
  const [steps, setSteps] = useState(0);
  const today = weekdayOf(serviceDayOf(localNow));
  const days = weekdays.filter((day) => hours.some(({ weekday }) => weekday === day));
  const upcoming = Math.max(
    0,
    days.findIndex((day) => weekdays.indexOf(day) >= weekdays.indexOf(today)),
  );
  const shown = days.at((upcoming + steps) % days.length);
  if (!shown) return null;

  const night = hours.filter(({ weekday }) => weekday === shown);
  const peak = night.reduce((top, each) => (each.level > top.level ? each : top));
  const clock = (hour: number) => t('discover.usual.hour', { hour });
  const word = (level: number) =>
    t(`discover.crowd.${crowdLevels[Math.round(level) - 1] ?? 'normal'}`);
  const isSteady = night.every(({ level }) => level === peak.level);
  const day = t(`common.weekdays.${shown}`);

  return (
    <Card>
      <Row gap="none">
        <Stack flex gap="none">
          <Text heading variant="subheading">
            {t('discover.usual.title')}
          </Text>
          <Text variant="caption" tone="secondary" aria-live="polite">
            {isSteady
              ? t('discover.usual.steady', { day, level: word(peak.level) })
              : t('discover.usual.peak', { day, hour: clock(peak.hour) })}
          </Text>
        </Stack>
        {days.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label={t('discover.usual.previous')}
              onPress={() => setSteps(steps - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('discover.usual.next')}
              onPress={() => setSteps(steps + 1)}
            />
          </>
        )}
      </Row>
      <BarChart
        height={56}
        max={crowdLevels.length}
        label={night.map(({ hour, level }) => `${clock(hour)}: ${word(level)}`).join(', ')}
        bars={night.map(({ hour, level }, index) => ({
          value: level,
          caption: index % Math.ceil(night.length / CAPTIONS) === 0 ? clock(hour) : undefined,
          highlight: !isSteady && hour === peak.hour,
        }))}
      />
    </Card>
  );
}
