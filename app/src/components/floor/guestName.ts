import type { Booking } from '@partiu/contract';
import { i18n } from '../../i18n';

export const guestName = (booking: Booking) =>
  booking.fullName || booking.guestName || i18n.t('floor.guest.nameless');
