import type { DayBook } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Chip, ChipField, Notice } from '../ui';
import { isInPlay } from './bookRows';

interface Props {
  book: DayBook;
  value: string;
  onChange: (slot: string) => void;
  missing: boolean;
}

/** Unlike a guest, staff may pick a slot that is closed or has just begun. */
export function BookingSlotField({
  book: { slots, slotCapacity },
  value,
  onChange,
  missing,
}: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const offered = slots.filter((slot) => slot.offered);
  // The last slot stays, for someone who walks in long after it.
  const choices = offered.filter((slot) => isInPlay(slot, now) || slot === offered.at(-1));
  if (choices.length === 0) return <Notice tone="warning" message={t('floor.new.noSlots')} />;

  return (
    <ChipField
      grid
      label={t('reservations.form.time')}
      error={missing ? t('reservations.form.pickTime') : undefined}
    >
      {choices.map(({ slot, booked }) => (
        <Chip
          key={slot}
          title={slot}
          selected={slot === value}
          disabled={booked >= slotCapacity}
          onPress={() => onChange(slot)}
        />
      ))}
    </ChipField>
  );
}
