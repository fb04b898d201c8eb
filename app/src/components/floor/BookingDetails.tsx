import { canCallOff, canMarkAttendance, type Booking } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useOpenOutside } from '../../hooks/useOpenOutside';
import { useCallOffBookingMutation } from '../../services/api/floor';
import { callLink } from '../../utils/outsideLinks';
import { Button, Notice, Panel, PanelRow } from '../ui';
import { AnswerButtons } from './AnswerButtons';
import { BookingBadge } from './BookingBadge';
import type { Moment } from './bookRows';
import { GuestSummary } from './GuestSummary';
import { ReasonButton } from './ReasonButton';
import { useMarkAttendance } from './useMarkAttendance';

const marks = [
  { attendance: 'arrived', word: 'markArrived', variant: 'primary' },
  { attendance: 'no_show', word: 'markNoShow', variant: 'secondary' },
  { attendance: null, word: 'undo', variant: 'secondary' },
] as const;

interface Props {
  booking: Booking;
  moment: Moment;
  onDone: () => void;
}

/** One table in full, with all that staff can do to it at this moment. */
export function BookingDetails({ booking, moment, onDone }: Props) {
  const { t } = useTranslation();
  const openOutside = useOpenOutside();
  const [callOff] = useCallOffBookingMutation();
  const { id, note, phone, status } = booking;
  const mark = useMarkAttendance(id, onDone);

  return (
    <>
      <GuestSummary booking={booking} badge={<BookingBadge booking={booking} />} />
      {!!note && <Notice tone="neutral" icon="chatbubble-ellipses-outline" message={note} />}
      {!!booking.reason && (
        <Notice tone="neutral" title={t('floor.reason.callOff.label')} message={booking.reason} />
      )}
      {!!phone && (
        <Panel>
          <PanelRow
            icon="call"
            title={t('reservations.ticket.call')}
            subtitle={phone}
            onPress={() => void openOutside(callLink(phone))}
          />
        </Panel>
      )}
      {status === 'pending' && <AnswerButtons booking={booking} />}
      {marks
        .filter(
          ({ attendance }) =>
            attendance !== booking.attendance && canMarkAttendance(booking, attendance, moment),
        )
        .map(({ attendance, word, variant }) => (
          <Button
            key={word}
            variant={variant}
            title={t(`floor.attendance.${word}`)}
            disabled={mark.busy}
            onPress={() => void mark.run(attendance)}
          />
        ))}
      {canCallOff(booking, moment.today) && (
        <ReasonButton
          booking={booking}
          move="callOff"
          variant="ghostDanger"
          title={t('floor.book.callOff')}
          send={(reason) => callOff({ id, reason }).unwrap().then(onDone)}
        />
      )}
    </>
  );
}
