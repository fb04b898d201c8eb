import { isAfterMidnight, type Slot } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { formatSmallHours } from '../../utils/format';
import { Chip, ChipGrid, Icon, Row, Stack, Text } from '../ui';

interface Props {
  date: string;
  slots: Slot[];
  value: string | undefined;
  onChange: (slot: string) => void;
}

export function SlotChips({ date, slots, value, onChange }: Props) {
  const { t } = useTranslation();
  const evening = slots.filter(({ slot }) => !isAfterMidnight(slot));
  const smallHours = slots.filter(({ slot }) => isAfterMidnight(slot));

  const grid = (part: Slot[]) => (
    <ChipGrid>
      {part.map(({ slot, available }) => (
        <Chip
          key={slot}
          title={slot}
          label={available ? slot : t('reservations.form.fullSlot', { slot })}
          selected={slot === value}
          disabled={!available}
          onPress={() => onChange(slot)}
        />
      ))}
    </ChipGrid>
  );

  return (
    <Stack gap="xs" role="radiogroup" aria-label={t('reservations.form.time')}>
      {evening.length > 0 && grid(evening)}
      {smallHours.length > 0 && (
        <>
          <Row>
            <Icon name="moon" size={14} tone="secondary" />
            <Text variant="captionStrong" tone="secondary" flex>
              {formatSmallHours(date)}
            </Text>
          </Row>
          {grid(smallHours)}
        </>
      )}
    </Stack>
  );
}
