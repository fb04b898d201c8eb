import { isStillOn, reservationStatusAt, type Reservation } from '@partiu/contract';
import type { ComponentProps } from 'react';
import { i18n } from '../../i18n';
import { formatCountdown } from '../../utils/format';
import type { Ticket } from '../ui';

/** What a ticket adds to its status: how long is left, or how it ended. */
export function ticketFooter(
  reservation: Reservation,
  now: Date,
): ComponentProps<typeof Ticket>['footer'] {
  const { t } = i18n;
  const { startsAt, attendance, cancelledBy } = reservation;
  const status = reservationStatusAt(reservation, now);
  const countdown = formatCountdown(startsAt, now);

  if (attendance === 'arrived')
    return { title: t('reservations.ticket.arrived'), icon: 'checkmark-done', tone: 'success' };
  if (attendance === 'no_show') return { title: t('reservations.ticket.noShow'), tone: 'neutral' };
  if (cancelledBy === 'venue') return { title: t('reservations.ticket.calledOff'), tone: 'danger' };
  if (status === 'expired') return { title: t('reservations.ticket.expired'), tone: 'neutral' };
  if (status === 'pending')
    return {
      title: t('reservations.ticket.awaiting'),
      icon: 'hourglass-outline',
      tone: 'warning',
    };
  if (isStillOn(reservation, now))
    return { title: t('reservations.ticket.starts', { countdown }), icon: 'time-outline' };
  return null;
}
