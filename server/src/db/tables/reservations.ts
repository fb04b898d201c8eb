import type { Attendance, Booking, ReservationStatus } from '@partiu/contract';
import type { Generated } from 'kysely';

export interface ReservationTables {
  reservations: {
    id: Generated<string>;
    userId: string | null;
    venueId: string;
    source: Generated<Booking['source']>;
    date: string;
    slot: string;
    startsAt: Date;
    partySize: number;
    note: Generated<string>;
    fullName: string | null;
    phone: string | null;
    status: ReservationStatus;
    reason: string | null;
    cancelledBy: Booking['cancelledBy'];
    attendance: Attendance | null;
    answeredAt: Date | null;
    remindAt: Date | null;
    createdAt: Date;
    updatedAt: Date;
  };
  slotLoads: {
    venueId: string;
    date: string;
    slot: string;
    booked: Generated<number>;
    closed: Generated<boolean>;
  };
  waitlistEntries: {
    id: Generated<string>;
    userId: string;
    venueId: string;
    eventId: string | null;
    date: string | null;
    slot: string | null;
    partySize: number | null;
    startsAt: Date | null;
    createdAt: Date;
  };
}
