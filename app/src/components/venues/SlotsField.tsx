import { compareSlots } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../form';
import { Chip, ChipField, FieldNote, Panel, Row, Stack } from '../ui';
import { rangeOf, slotIntervals, slotsIn, type SlotRange } from './slotRange';

interface Props {
  value: string[];
  onChange: (slots: string[]) => void;
}

/** Generates the slots from a range. Single ones can then be turned off, as between lunch and dinner. */
export function SlotsField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [range, setRange] = useState(() => rangeOf(value));
  const generated = slotsIn(range);
  const shown = [...new Set([...generated, ...value])].sort(compareSlots);

  function changeRange(changes: Partial<SlotRange>) {
    const next = { ...range, ...changes };
    const slots = slotsIn(next);
    const isTurnedOff = (slot: string) => generated.includes(slot) && !value.includes(slot);
    setRange(next);
    if (slots.length > 0) onChange(slots.filter((slot) => !isTurnedOff(slot)));
  }

  const toggle = (slot: string) =>
    onChange(shown.filter((other) => value.includes(other) !== (other === slot)));

  return (
    <Panel padded title={t('venues.tables.when')}>
      <Stack gap="xxs">
        <Row stacks gap="sm" align="flex-end">
          {(['first', 'last'] as const).map((end) => (
            <Stack key={end} flex>
              <DateTimeField
                mode="time"
                label={t(`venues.tables.${end}`)}
                value={range[end]}
                onChange={(time) => changeRange({ [end]: time })}
              />
            </Stack>
          ))}
        </Row>
        {generated.length === 0 && <FieldNote error={t('venues.tables.backwards')} />}
      </Stack>
      <ChipField label={t('venues.tables.every')}>
        {slotIntervals.map((minutes) => (
          <Chip
            key={minutes}
            title={t('common.minutes', { minutes })}
            selected={minutes === range.everyMinutes}
            onPress={() => changeRange({ everyMinutes: minutes })}
          />
        ))}
      </ChipField>
      <ChipField
        grid
        label={t('venues.tables.slots', { count: value.length })}
        hint={t('venues.tables.slotsHint')}
      >
        {shown.map((slot) => (
          <Chip
            key={slot}
            role="checkbox"
            title={slot}
            selected={value.includes(slot)}
            onPress={() => toggle(slot)}
          />
        ))}
      </ChipField>
    </Panel>
  );
}
