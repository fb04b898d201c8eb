import type { Language, Precision } from '@partiu/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    authSubject: string;
    displayName: Generated<string>;
    fullName: string | null;
    phone: string | null;
    language: Generated<Language>;
    mailEnabled: Generated<boolean>;
    points: Generated<number>;
    activeAddressId: string | null;
    termsAcceptedAt: Date | null;
    suspendedAt: Date | null;
    createdAt: Date;
  };
  sessions: { tokenHash: string; userId: string; createdAt: Date };
  signInCodes: {
    id: Generated<string>;
    email: string;
    nonce: Generated<string>;
    language: Language;
    wrongTries: Generated<number>;
    createdAt: Date;
  };
  addresses: {
    id: Generated<string>;
    userId: string;
    label: string;
    cep: string | null;
    street: string;
    number: Generated<string>;
    district: Generated<string>;
    city: string;
    state: string;
    lat: number | null;
    lng: number | null;
    precision: Precision | null;
  };
  idempotencyKeys: {
    userId: string;
    keyHash: string;
    requestHash: string;
    sealedAnswer: string;
    lateFields: object | null;
    createdAt: Date;
  };
  rateWindows: { key: string; endsAt: Date; spent: number };
}
