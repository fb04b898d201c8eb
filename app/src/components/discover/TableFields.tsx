import { clockOfMinutes, limits, minutesIntoServiceDay, serviceDayOf } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { DayPicker } from '../form';
import { Chip, ChipRow, Stack, StepperRow } from '../ui';
import { firstMinute, LAST_MINUTE, notInThePast, TIME_STEP, type Table } from './filters';

const meals = [
  { name: 'lunch', time: '12:30' },
  { name: 'happyHour', time: '18:00' },
  { name: 'dinner', time: '20:00' },
  { name: 'late', time: '22:30' },
] as const;

interface Props {
  value: Table;
  onChange: (table: Table) => void;
  localNow: string;
}

export function TableFields({ value, onChange, localNow }: Props) {
  const { t } = useTranslation();
  const change = (changes: Partial<Table>) =>
    onChange(notInThePast({ ...value, ...changes }, localNow));
  const earliest = firstMinute(value.date, localNow);
  const ahead = meals.filter(({ time }) => minutesIntoServiceDay(time) >= earliest);
  return (
    <Stack gap="xs">
      <DayPicker
        today={serviceDayOf(localNow)}
        value={value.date}
        onChange={(date) => change({ date })}
      />
      <StepperRow
        flush
        wide
        title={t('discover.filters.party')}
        value={value.partySize}
        min={1}
        max={limits.partySize}
        onChange={(partySize) => change({ partySize })}
      />
      <StepperRow
        flush
        wide
        title={t('discover.filters.around')}
        value={minutesIntoServiceDay(value.time)}
        min={earliest}
        max={LAST_MINUTE}
        step={TIME_STEP}
        format={clockOfMinutes}
        onChange={(minutes) => change({ time: clockOfMinutes(minutes) })}
      />
      {ahead.length > 1 && (
        <ChipRow>
          {ahead.map(({ name, time }) => (
            <Chip
              key={name}
              title={t(`discover.filters.${name}`)}
              selected={time === value.time}
              onPress={() => change({ time })}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
