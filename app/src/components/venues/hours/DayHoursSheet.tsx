import { limits, weekdays, type Hours, type Weekday } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipField, Sheet, SwitchRow } from '../../ui';
import { SpanFields, type Span } from './SpanFields';

const LUNCH: Span = { opens: '11:30', closes: '15:00' };
const DINNER: Span = { opens: '18:00', closes: '23:00' };

interface Props {
  open: boolean;
  onClose: () => void;
  day: Weekday;
  hours: Hours;
  /** What a day gets when it is switched on. */
  suggestion: Span;
  onChange: (hours: Hours) => void;
}

/** Edits one day, and with it the other days that are ticked. Every change reaches the form at once. */
export function DayHoursSheet({ day, hours, suggestion, onChange, ...sheet }: Props) {
  const { t } = useTranslation();
  const [hoursBefore] = useState(hours);
  const [copies, setCopies] = useState<Weekday[]>([]);
  const spans = hours[day] ?? [];
  const otherDays = weekdays.filter((other) => other !== day);
  const everyDay = copies.length === otherDays.length;

  function change(nextSpans: Span[], nextCopies = copies) {
    setCopies(nextCopies);
    onChange({
      ...hoursBefore,
      ...Object.fromEntries([day, ...nextCopies].map((each) => [each, nextSpans])),
    });
  }

  return (
    <Sheet {...sheet} title={t(`common.weekdays.${day}`)}>
      <SwitchRow
        flush
        title={t('venues.hours.open')}
        value={spans.length > 0}
        onChange={(isOpen) => change(isOpen ? [suggestion] : [])}
      />
      {spans.map((span, index) => (
        <SpanFields
          key={index}
          span={span}
          onChange={(changed) => change(spans.map((other, at) => (at === index ? changed : other)))}
          onRemove={
            spans.length > 1 ? () => change(spans.filter((_, at) => at !== index)) : undefined
          }
        />
      ))}
      {spans.length > 0 && spans.length < limits.spansPerDay && (
        <Button
          variant="ghost"
          icon="add"
          title={t('venues.hours.addSpan')}
          onPress={() =>
            change([...spans, spans.some(({ opens }) => opens < LUNCH.closes) ? DINNER : LUNCH])
          }
        />
      )}
      <ChipField label={t('venues.hours.copyTo')}>
        <Chip
          role="checkbox"
          title={t('venues.hours.everyDay')}
          selected={everyDay}
          onPress={() => change(spans, everyDay ? [] : otherDays)}
        />
        {otherDays.map((other) => (
          <Chip
            key={other}
            role="checkbox"
            title={t(`common.weekdaysShort.${other}`)}
            label={t(`common.weekdays.${other}`)}
            selected={copies.includes(other)}
            onPress={() =>
              change(
                spans,
                otherDays.filter((each) => copies.includes(each) !== (each === other)),
              )
            }
          />
        ))}
      </ChipField>
      <Button title={t('common.done')} onPress={sheet.onClose} />
    </Sheet>
  );
}
