import { isAfterMidnight, type Hours, type Weekday } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../form';
import { FieldNote, IconButton, Row, Stack } from '../../ui';

export type Span = NonNullable<Hours[Weekday]>[number];

function noteOn({ opens, closes }: Span) {
  if (opens === closes) return 'allDay';
  if (isAfterMidnight(opens)) return 'startsNextDay';
  return closes < opens && closes !== '00:00' ? 'endsNextDay' : undefined;
}

interface Props {
  span: Span;
  onChange: (span: Span) => void;
  onRemove?: () => void;
}

export function SpanFields({ span, onChange, onRemove }: Props) {
  const { t } = useTranslation();
  const note = noteOn(span);
  return (
    <Stack gap="xxs">
      <Row stacks align="flex-end">
        {(['opens', 'closes'] as const).map((end) => (
          <Stack key={end} flex>
            <DateTimeField
              mode="time"
              label={t(`venues.hours.${end}`)}
              value={span[end]}
              onChange={(time) => onChange({ ...span, [end]: time })}
            />
          </Stack>
        ))}
        {onRemove && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            tone="danger"
            label={t('venues.hours.removeSpan', { ...span })}
            onPress={onRemove}
          />
        )}
      </Row>
      <FieldNote hint={note && t(`venues.hours.${note}`)} />
    </Stack>
  );
}
