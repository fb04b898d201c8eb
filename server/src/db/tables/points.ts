import type { ChallengeKind, LedgerEntry, Redemption } from '@partiu/contract';
import type { Generated } from 'kysely';

export interface PointTables {
  checkIns: {
    id: Generated<string>;
    userId: string | null;
    venueId: string;
    eventId: string | null;
    at: Date;
    pointsAwarded: number;
  };
  challenges: {
    id: Generated<string>;
    venueId: string | null;
    title: string;
    kind: ChallengeKind;
    target: number;
    rewardPoints: number;
    endsAt: Date | null;
    createdAt: Date;
  };
  challengeProgress: {
    userId: string;
    challengeId: string;
    count: number;
    completedAt: Date | null;
  };
  rewards: {
    id: Generated<string>;
    venueId: string;
    title: string;
    costPoints: number;
    stock: number | null;
    perGuestLimit: number | null;
    active: Generated<boolean>;
    createdAt: Date;
  };
  redemptions: {
    id: Generated<string>;
    userId: string | null;
    rewardId: string;
    venueId: string;
    title: string;
    costPoints: number;
    fromStock: Generated<boolean>;
    code: string;
    status: Generated<Redemption['status']>;
    expiresAt: Date;
    createdAt: Date;
  };
  ledgerEntries: {
    id: Generated<string>;
    userId: string;
    points: number;
    cause: LedgerEntry['cause'];
    refId: string;
    venueId: string | null;
    title: string | null;
    createdAt: Date;
  };
}
