import type { ReportTarget } from '@partiu/contract';
import type { Generated } from 'kysely';

export interface ReviewTables {
  reviews: {
    id: Generated<string>;
    userId: string;
    venueId: string;
    stars: number;
    comment: string;
    reply: string | null;
    hidden: Generated<boolean>;
    createdAt: Date;
    updatedAt: Date;
  };
  blocks: { id: Generated<string>; userId: string; authorId: string; createdAt: Date };
  reports: {
    id: Generated<string>;
    userId: string | null;
    target: ReportTarget;
    targetId: string;
    reason: string;
    details: string;
    resolvedAt: Date | null;
    createdAt: Date;
  };
}
