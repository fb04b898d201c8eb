import type { reservationEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { forgetLapsedWaits, leaveWaitlist, listWaitlist } from '../waitlist/entries';
import { joinWaitlist } from '../waitlist/joinWaitlist';
import { createReservation } from './createReservation';
import { getReservation, listReservations } from './guestView';
import { moveReservation } from './moveReservation';
import { expireOverdue } from './moves';
import { sendReminders } from './reminders';
import { listSlots } from './slots';

export const reservations = defineModule<typeof reservationEndpoints>(
  {
    listSlots,
    createReservation,
    listReservations,
    getReservation,
    moveReservation,
    joinWaitlist,
    listWaitlist,
    leaveWaitlist,
  },
  {
    sweeps: {
      expireReservations: expireOverdue,
      remindOfReservations: sendReminders,
      forgetLapsedWaits,
    },
  },
);
