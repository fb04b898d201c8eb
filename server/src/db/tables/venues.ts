import type {
  Category,
  Crowd,
  Hours,
  Notification,
  PhotoSize,
  Precision,
  VenueRole,
} from '@partiu/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface VenueTables {
  photos: {
    id: Generated<string>;
    uploaderId: string;
    checkUseAt: Date | null;
    createdAt: Date;
  } & Record<PhotoSize, Uint8Array>;
  venues: {
    id: Generated<string>;
    managerId: string | null;
    name: string;
    searchName: string;
    category: Category;
    description: Generated<string>;
    photoIds: Generated<string[]>;
    cep: string | null;
    street: string;
    number: Generated<string>;
    district: Generated<string>;
    city: string;
    state: string;
    lat: number;
    lng: number;
    precision: Generated<Precision>;
    phone: string | null;
    timeZone: string;
    hours: JSONColumnType<Hours, string | undefined>;
    closedDates: Generated<string[]>;
    slots: string[];
    slotCapacity: number;
    maxParty: number;
    autoApproveUpTo: number | null;
    crowd: Generated<Crowd>;
    crowdUpdatedAt: Date | null;
    ratingSum: GeneratedAlways<number>;
    ratingCount: GeneratedAlways<number>;
    ratingAvg: GeneratedAlways<number>;
    published: Generated<boolean>;
    suspendedAt: Date | null;
    /** Published and not suspended. */
    listed: GeneratedAlways<boolean>;
    qrSecret: GeneratedAlways<string>;
    createdAt: Date;
  };
  staff: {
    id: Generated<string>;
    venueId: string;
    email: string;
    name: Generated<string>;
    createdAt: Date;
  };
  venueRoles: { venueId: string; userId: string; role: VenueRole };
  menuSections: { id: Generated<string>; venueId: string; name: string; order: number };
  menuItems: {
    id: Generated<string>;
    sectionId: string;
    name: string;
    description: Generated<string>;
    priceCents: number;
    photoId: string | null;
    soldOut: Generated<boolean>;
    order: number;
  };
  crowdReports: { venueId: string; at: Date; crowd: Crowd };
  notifications: {
    id: Generated<string>;
    userId: string;
    kind: Notification['kind'];
    topic: string;
    refId: string;
    title: string;
    body: string;
    link: string;
    read: Generated<boolean>;
    createdAt: Date;
  };
}
