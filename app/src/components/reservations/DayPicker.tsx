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
  today: string;
  value: string;
  onChange: (date: string) => void;
}

export function DayPicker({ venue, today, value, onChange }: Props) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [picking, setPicking] = useState(false);

  const soon = Array.from({ length: DAYS_IN_STRIP }, (_, ahead) => shiftDate(today, ahead));
  const days = [...new Set([...soon, value])].map((date) => {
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
          minDate={today}
          maxDate={lastBookableDate(today)}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
