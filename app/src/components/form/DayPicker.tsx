import { lastBookableDate, offeredSlots, shiftDate, type Venue } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/device';
import { formatDate } from '../../utils/format';
import { DateStrip } from '../ui';

const DAYS_IN_STRIP = 8;

interface Props {
  /** Greys the days on which it offers nothing. */
  venue?: Venue;
  /** Also days that cannot be booked, yesterday among them. */
  anyDay?: boolean;
  today: string;
  value: string;
  onChange: (date: string) => void;
}

export function DayPicker({ venue, anyDay, today, value, onChange }: Props) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [picking, setPicking] = useState(false);

  const soon = Array.from({ length: DAYS_IN_STRIP }, (_, index) =>
    shiftDate(today, anyDay ? index - 1 : index),
  );
  const days = [...new Set([...soon, value])].sort().map((date) => {
    const closed = !!venue && offeredSlots(venue, date).length === 0;
    const day = formatDate(date, 'long');
    return {
      value: date,
      weekday: date === today ? t('common.today') : formatDate(date, 'weekday'),
      day: formatDate(date, 'day'),
      month: formatDate(date, 'month'),
      label: closed ? t('reservations.form.closedDay', { day }) : day,
      disabled: closed && date !== value,
    };
  });

  return (
    <>
      <DateStrip
        label={t('reservations.form.day')}
        days={days}
        value={value}
        onChange={onChange}
        more={{ title: t('reservations.form.otherDay'), onPress: () => setPicking(true) }}
      />
      {picking && (
        <DateTimePicker
          mode="date"
          title={t('reservations.form.day')}
          value={value}
          {...(!anyDay && { minDate: today, maxDate: lastBookableDate(today) })}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
