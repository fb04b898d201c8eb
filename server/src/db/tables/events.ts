import type { EventDetail } from '@partiu/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface EventTables {
  events: {
    id: Generated<string>;
    venueId: string;
    name: string;
    description: Generated<string>;
    posterId: string | null;
    startsAt: Date;
    date: string;
    lineup: string[];
    priceTiers: JSONColumnType<EventDetail['priceTiers']>;
    capacity: number | null;
    confirmedCount: Generated<number>;
    hasOwnAddress: Generated<boolean>;
    address: string;
    lat: number;
    lng: number;
    cancelledAt: Date | null;
    cancelReason: string | null;
    reminded: Generated<boolean>;
    qrSecret: GeneratedAlways<string>;
    createdAt: Date;
  };
  rsvps: {
    id: Generated<string>;
    eventId: string;
    userId: string;
    fullName: string | null;
    phone: string | null;
    arrivedAt: Date | null;
    createdAt: Date;
  };
}
