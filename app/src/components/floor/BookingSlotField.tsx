import type { DayBook } from '@partiu/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Chip, ChipField, Notice } from '../ui';
import { isInPlay, type BookSlot } from './bookRows';

interface Props {
  book: DayBook;
  value: string;
  onChange: (slot: string) => void;
  missing: boolean;
  /** For a party at the door: starts on the free slot nearest to now. */
  suggest: boolean;
}

/** Unlike a guest, staff may pick a slot that is closed or has just begun. */
export function BookingSlotField({
  book: { slots, slotCapacity },
  value,
  onChange,
  missing,
  suggest,
}: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const offered = slots.filter((slot) => slot.offered);
  // The last slot stays, for someone who walks in long after it.
  const choices = offered.filter((slot) => isInPlay(slot, now) || slot === offered.at(-1));

  const fromNow = ({ startsAt }: BookSlot) => Math.abs(Date.parse(startsAt) - now.getTime());
  const [nearest] = choices
    .filter(({ booked }) => booked < slotCapacity)
    .sort((a, b) => fromNow(a) - fromNow(b));
  const suggestion = suggest && !value ? nearest?.slot : undefined;
  useEffect(() => {
    if (suggestion) onChange(suggestion);
  }, [suggestion, onChange]);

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
