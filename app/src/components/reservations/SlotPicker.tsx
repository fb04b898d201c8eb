import type { SlotsOfDay } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/format';
import { Notice } from '../ui';
import { SlotChips } from './SlotChips';
import type { TableChoice } from './useTableChoice';
import { WaitlistOffer } from './WaitlistOffer';

interface Props {
  venueId: string;
  day: SlotsOfDay;
  choice: TableChoice;
}

/** A day's slots, and a way on when there is none to take. */
export function SlotPicker({ venueId, day, choice }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, today, nextDate, myReservationId } = day;

  if (myReservationId)
    return (
      <Notice
        icon="ticket"
        message={t('reservations.form.alreadyHeld')}
        action={{
          title: t('reservations.form.seeHeld'),
          onPress: () => navigation.navigate('Reservation', { id: myReservationId }),
        }}
      />
    );

  const ahead = day.items.filter(({ reason }) => reason !== 'too_soon');
  const full = ahead.filter(({ available }) => !available).map(({ slot }) => slot);
  const wayOn = nextDate
    ? {
        message: t('reservations.form.nextFree', { day: formatDate(nextDate, 'long') }),
        action: {
          title: t('reservations.form.seeDay'),
          onPress: () => choice.choose({ date: nextDate }),
        },
      }
    : { message: t('reservations.form.noneAhead') };

  return (
    <>
      {full.length === ahead.length && (
        <Notice icon="calendar" title={t('reservations.form.nothingLeft')} {...wayOn} />
      )}
      {ahead.length > 0 && (
        <SlotChips
          date={date}
          slots={ahead}
          value={choice.slot}
          onChange={(slot) => choice.choose({ slot })}
        />
      )}
      {full.length > 0 && (
        <WaitlistOffer
          table={{ venueId, date, partySize: choice.partySize }}
          slots={full}
          today={today}
        />
      )}
    </>
  );
}
